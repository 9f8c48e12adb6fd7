{# The layout of a public page, which sets `text.title` and `text.body`. -#}
<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ text.title }} · Vozi</title>
  <style>
    :root {
      color-scheme: light dark;
      --background: #F5F6F9; --card: #FFFFFF; --border: #E2E4EA;
      --text: #14161A; --text-secondary: #5F6570; --primary: #0761E0; --on-primary: #FFFFFF;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --background: #0F1012; --card: #1C1D21; --border: #303238;
        --text: #F5F6F9; --text-secondary: #A2A8B3; --primary: #5AA2FF; --on-primary: #06152B;
      }
    }
    * { margin: 0; }
    body {
      background: var(--background); color: var(--text); text-align: center;
      font: 1rem/1.4 Inter, system-ui, sans-serif;
    }
    main { display: grid; gap: 16px; max-width: 380px; margin: auto; padding: 12vh 20px 32px; }
    svg { margin: 0 auto 8px; }
    h1 { font-size: 1.875rem; line-height: 1.2; letter-spacing: -0.02em; }
    p { color: var(--text-secondary); }
    {% block style %}{% endblock %}
  </style>
</head>
<body>
  <main>
    <svg role="img" aria-label="Vozi" width="64" height="64" viewBox="0 0 48 48">
      <rect width="48" height="48" rx="12" fill="#0761E0"/>
      <path d="M15 17 24 33 29.2 23.6" fill="none" stroke="#FFFFFF" stroke-width="4.5"
        stroke-linecap="round" stroke-linejoin="round"/>
      <circle cx="33" cy="17" r="3.3" fill="#FFFFFF"/>
    </svg>
    <h1>{{ text.title }}</h1>
    <p>{{ text.body }}</p>
    {% block content %}{% endblock %}
  </main>
</body>
</html>
