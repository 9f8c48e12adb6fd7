{% extends "page.html" %}
{% set text = {
  "en": {
    "title": "Join your event",
    "body": "Open Vozi on this phone and sign in. Your code is filled in for you.",
    "button": "Open in Vozi",
    "code_label": "Invite code",
    "hint": "Nothing happens? Install Vozi on your phone, sign in and enter this code.",
  },
  "hr": {
    "title": "Pridružite se događaju",
    "body": "Otvorite Vozi na ovom telefonu i prijavite se. Vaš će kod već biti upisan.",
    "button": "Otvori u aplikaciji Vozi",
    "code_label": "Pozivni kod",
    "hint": "Ništa se ne događa? Instalirajte Vozi na telefon, prijavite se i unesite ovaj kod.",
  },
  "de": {
    "title": "Veranstaltung beitreten",
    "body": "Öffnen Sie Vozi auf diesem Telefon und melden Sie sich an. Ihr Code ist dann schon eingetragen.",
    "button": "In Vozi öffnen",
    "code_label": "Einladungscode",
    "hint": "Es passiert nichts? Installieren Sie Vozi auf Ihrem Telefon, melden Sie sich an und geben Sie diesen Code ein.",
  },
}[locale] %}
{% block style %}
    dt { color: var(--text-secondary); }
    dl { margin-top: 8px; padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
    dt, .hint { font-size: 0.875rem; }
    dd { font-size: 1.75rem; font-weight: 700; letter-spacing: 0.1em; user-select: all; }
    a {
      padding: 15px; border-radius: 14px; background: var(--primary); color: var(--on-primary);
      font-size: 1.0625rem; font-weight: 600; text-decoration: none;
    }
    a:active { opacity: 0.7; }
{% endblock %}
{% block content %}
    <dl>
      <dt>{{ text.code_label }}</dt>
      <dd translate="no">{{ formatted_code }}</dd>
    </dl>
    <a href="vozi://join/{{ code }}">{{ text.button }}</a>
    <p class="hint">{{ text.hint }}</p>
{% endblock %}
