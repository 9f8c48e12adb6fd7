"""The names of columns and values in spreadsheets. Templates and exports write them."""

from dataclasses import dataclass

from vozi.models.imports import ImportKind
from vozi.models.memberships import Role
from vozi.models.stops import StopKind
from vozi.models.users import Locale
from vozi.schemas.imports import ImportColumn as Column

GROUP_SEPARATOR = ", "


@dataclass(frozen=True)
class Term:
    """A name in each language, and the comma-separated synonyms that an import also accepts."""

    en: str
    hr: str
    de: str
    synonyms: str = ""

    def get_name(self, locale: Locale) -> str:
        return {Locale.EN: self.en, Locale.HR: self.hr, Locale.DE: self.de}[locale]

    def list_names(self) -> list[str]:
        """List the accepted names, in order of preference."""
        return [self.en, self.hr, self.de, *filter(None, self.synonyms.split(", "))]


KIND_TERMS = {
    ImportKind.PARTICIPANTS: Term("Participants", "Sudionici", "Teilnehmer"),
    ImportKind.VEHICLES: Term("Vehicles", "Vozila", "Fahrzeuge"),
    ImportKind.STOPS: Term("Stops", "Stajališta", "Haltestellen"),
    ImportKind.MATCHES: Term("Matches", "Utakmice", "Spiele"),
}

ROLE_TERMS = {
    Role.RIDER: Term("Rider", "Putnik", "Fahrgast", "passenger, putnica, Passagier, Mitfahrer"),
    Role.DRIVER: Term("Driver", "Vozač", "Fahrer", "vozačica, Fahrerin"),
    Role.COORDINATOR: Term(
        "Coordinator",
        "Koordinator",
        "Koordinator",
        "dispatcher, koordinatorica, dispečer, dispečerica, Koordinatorin, Disponent, Disponentin",
    ),
    Role.ORGANIZER: Term(
        "Organizer",
        "Organizator",
        "Veranstalter",
        "organiser, organizatorica, Veranstalterin, Organisator, Organisatorin",
    ),
}

LOCALE_TERMS = {
    Locale.EN: Term("English", "Engleski", "Englisch", "en"),
    Locale.HR: Term("Croatian", "Hrvatski", "Kroatisch", "hr"),
    Locale.DE: Term("German", "Njemački", "Deutsch", "de"),
}

STOP_KIND_TERMS = {
    StopKind.HOTEL: Term("Hotel", "Hotel", "Hotel", "accommodation, smještaj, Unterkunft"),
    StopKind.VENUE: Term(
        "Venue", "Borilište", "Spielstätte", "arena, stadium, dvorana, stadion, Halle, Spielort"
    ),
    StopKind.AIRPORT: Term("Airport", "Zračna luka", "Flughafen", "aerodrom"),
    StopKind.OTHER: Term("Other", "Ostalo", "Sonstiges", "drugo, Andere"),
}

PARTICIPANT_COLUMNS = {
    Column.NAME: Term(
        "Name",
        "Ime i prezime",
        "Name",
        "full name, prezime i ime, Vor- und Nachname, ime, participant, sudionik, Teilnehmer",
    ),
    Column.FIRST_NAME: Term("First name", "Osobno ime", "Vorname", "given name, forename"),
    Column.LAST_NAME: Term(
        "Last name", "Prezime", "Nachname", "surname, family name, Familienname"
    ),
    Column.EMAIL: Term(
        "Email",
        "E-pošta",
        "E-Mail",
        "email address, e-mail adresa, adresa e-pošte, E-Mail-Adresse, Mailadresse, mail",
    ),
    Column.PHONE: Term(
        "Phone",
        "Mobitel",
        "Telefon",
        "mobile, mobile phone, mobile number, phone number, telephone, broj mobitela, "
        "broj telefona, Handy, Handynummer, Mobil, Mobilnummer, Mobiltelefon, Telefonnummer, tel",
    ),
    Column.ROLE: Term("Role", "Uloga", "Rolle"),
    Column.GROUPS: Term(
        "Groups",
        "Grupe",
        "Gruppen",
        "team, teams, ekipa, momčad, tim, Mannschaft, group, grupa, Gruppe, club, klub, Verein",
    ),
    Column.LOCALE: Term("Language", "Jezik", "Sprache", "locale"),
    Column.CODE: Term("Code", "Kod", "Code", "personal code, osobni kod, persönlicher Code"),
    Column.STATUS: Term("Status", "Status", "Status"),
}

VEHICLE_COLUMNS = {
    Column.PLATE: Term(
        "Plate",
        "Registracija",
        "Kennzeichen",
        "licence plate, license plate, number plate, registration, registarska oznaka, "
        "reg. oznaka, Kfz-Kennzeichen, Nummernschild",
    ),
    Column.LABEL: Term("Label", "Naziv", "Bezeichnung", "name, vehicle, vozilo, Fahrzeug"),
    Column.SEATS: Term(
        "Seats",
        "Broj sjedala",
        "Sitzplätze",
        "sjedala, broj mjesta, mjesta, Sitze, Plätze, capacity, kapacitet, Kapazität",
    ),
    Column.DRIVER: Term("Driver", "Vozač", "Fahrer", "default driver, Stammfahrer, Fahrerin"),
}

STOP_COLUMNS = {
    Column.NAME: Term(
        "Name", "Naziv", "Name", "stop, stop name, stajalište, ime, Haltestelle, Bezeichnung"
    ),
    Column.LAT: Term(
        "Latitude", "Geografska širina", "Breitengrad", "lat, zemljopisna širina, širina, Breite"
    ),
    Column.LNG: Term(
        "Longitude",
        "Geografska dužina",
        "Längengrad",
        "lng, lon, long, zemljopisna dužina, dužina, Länge",
    ),
    Column.KIND: Term("Type", "Vrsta", "Art", "kind, category, tip, kategorija, Typ, Kategorie"),
    Column.MEETING_NOTE: Term(
        "Where to wait",
        "Gdje čekati",
        "Treffpunkt",
        "meeting note, meeting point, mjesto susreta, Wo warten, note, napomena, Hinweis",
    ),
}

MATCH_COLUMNS = {
    Column.TITLE: Term(
        "Title", "Naziv", "Titel", "Begegnung, Paarung, susret, match, game, utakmica, Spiel, name"
    ),
    Column.HOME_TEAM: Term(
        "Home", "Domaćin", "Heim", "home team, domaći, Heimmannschaft, team 1, team A, ekipa 1"
    ),
    Column.AWAY_TEAM: Term(
        "Away", "Gost", "Gast", "away team, gosti, Gastmannschaft, team 2, team B, ekipa 2"
    ),
    Column.STARTS_AT: Term(
        "Start",
        "Početak",
        "Beginn",
        "starts at, date and time, date/time, datum i vrijeme, Datum und Uhrzeit, termin",
    ),
    Column.DATE: Term("Date", "Datum", "Datum", "start date, Spieldatum"),
    Column.TIME: Term(
        "Time", "Vrijeme", "Uhrzeit", "start time, kick-off, sat, Zeit, Anstoß, Anpfiff, Anwurf"
    ),
    Column.STOP: Term(
        "Venue",
        "Borilište",
        "Spielstätte",
        "stop, stajalište, Haltestelle, hall, dvorana, Halle, stadium, stadion, arena, Spielort, "
        "location, lokacija, mjesto, Ort",
    ),
    # In a schedule, "Group" in the singular is the tournament's pool.
    Column.GROUPS: Term("Groups", "Grupe", "Gruppen"),
    Column.CALENDAR_UID: Term("UID", "UID", "UID"),
}

COLUMN_TERMS = {
    ImportKind.PARTICIPANTS: PARTICIPANT_COLUMNS,
    ImportKind.VEHICLES: VEHICLE_COLUMNS,
    ImportKind.STOPS: STOP_COLUMNS,
    ImportKind.MATCHES: MATCH_COLUMNS,
}

TEMPLATE_COLUMNS = {
    ImportKind.PARTICIPANTS: [
        Column.NAME,
        Column.EMAIL,
        Column.PHONE,
        Column.ROLE,
        Column.GROUPS,
        Column.LOCALE,
    ],
    ImportKind.VEHICLES: [Column.PLATE, Column.LABEL, Column.SEATS, Column.DRIVER],
    ImportKind.STOPS: [Column.NAME, Column.LAT, Column.LNG, Column.KIND, Column.MEETING_NOTE],
    ImportKind.MATCHES: [Column.TITLE, Column.DATE, Column.TIME, Column.STOP, Column.GROUPS],
}


def list_headers(kind: ImportKind, columns: list[Column], locale: Locale) -> list[str]:
    return [COLUMN_TERMS[kind][column].get_name(locale) for column in columns]
