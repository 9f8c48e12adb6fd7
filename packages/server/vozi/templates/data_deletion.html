{% extends "page.html" %}
{% set text = {
  "en": {
    "title": "Delete your Vozi account",
    "body": "You can have your account and your data deleted at any time, with or without access to an event.",
    "steps": ["Open Vozi and sign in.", "Open Settings.", "Choose “Request data deletion” and confirm."],
    "sections": {
      "When": "Your data is deleted 7 days after the request. Until then you can withdraw it in Settings. We confirm the request and the deletion by email.",
      "What is deleted": "Your name, phone number, email address, photo, sign-in, invitations, locations, ride notes, messages and announcements.",
      "What stays": "The stops, times and passenger counts of your rides stay in the event’s records, without your name.",
      "Without the app": "If you were invited but never signed in, ask the event’s organizer, who can erase your entry at once. If you no longer have your phone, sign in to Vozi on any other one.",
    },
  },
  "hr": {
    "title": "Izbrišite svoj Vozi račun",
    "body": "Brisanje računa i podataka možete zatražiti u svakom trenutku, čak i bez pristupa događaju.",
    "steps": ["Otvorite Vozi i prijavite se.", "Otvorite Postavke.", "Odaberite „Zatraži brisanje podataka” i potvrdite."],
    "sections": {
      "Kada": "Podaci se brišu 7 dana nakon zahtjeva. Do tada ga možete povući u Postavkama. Zahtjev i brisanje potvrđujemo e-poštom.",
      "Što se briše": "Vaše ime, broj telefona, adresa e-pošte, slika, prijava, pozivnice, lokacije, napomene uz vožnje, poruke i objave.",
      "Što ostaje": "Stajališta, vremena i broj putnika Vaših vožnji ostaju u evidenciji događaja, bez Vašeg imena.",
      "Bez aplikacije": "Ako ste pozvani, a nikad se niste prijavili, obratite se organizatoru događaja, koji Vaš unos može odmah izbrisati. Ako više nemate svoj telefon, prijavite se u Vozi na bilo kojem drugom.",
    },
  },
  "de": {
    "title": "Vozi-Konto löschen",
    "body": "Sie können Ihr Konto und Ihre Daten jederzeit löschen lassen, auch ohne Zugang zu einer Veranstaltung.",
    "steps": ["Öffnen Sie Vozi und melden Sie sich an.", "Öffnen Sie die Einstellungen.", "Wählen Sie „Datenlöschung beantragen“ und bestätigen Sie."],
    "sections": {
      "Wann": "Ihre Daten werden 7 Tage nach dem Antrag gelöscht. Bis dahin können Sie ihn in den Einstellungen zurückziehen. Antrag und Löschung bestätigen wir per E-Mail.",
      "Was gelöscht wird": "Name, Telefonnummer, E-Mail-Adresse, Foto, Anmeldung, Einladungen, Standorte, Fahrtnotizen, Nachrichten und Durchsagen.",
      "Was bleibt": "Haltestellen, Zeiten und Fahrgastzahlen Ihrer Fahrten bleiben ohne Ihren Namen in den Unterlagen der Veranstaltung.",
      "Ohne die App": "Wenn Sie eingeladen wurden, sich aber nie angemeldet haben, kann der Veranstalter Ihren Eintrag sofort löschen. Wenn Sie Ihr Telefon nicht mehr haben, melden Sie sich auf einem anderen bei Vozi an.",
    },
  },
}[locale] %}
{% block style %}
    ol {
      padding: 16px 16px 16px 40px; border: 1px solid var(--border); border-radius: 16px;
      background: var(--card); font-weight: 600;
    }
    li + li { margin-top: 8px; }
    ol, section { text-align: left; }
    h2 { font-size: 1.0625rem; }
{% endblock %}
{% block content %}
    <ol>
      {% for step in text.steps %}<li>{{ step }}</li>{% endfor %}
    </ol>
    {% for heading, paragraph in text.sections.items() %}
    <section><h2>{{ heading }}</h2><p>{{ paragraph }}</p></section>
    {% endfor %}
{% endblock %}
