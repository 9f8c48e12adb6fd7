export const imports = {
  open: 'Import',
  fromFile: 'Import from a file',
  titles: {
    participants: 'Import participants',
    vehicles: 'Import vehicles',
    stops: 'Import stops',
    matches: 'Import matches',
  },
  guide: {
    intro:
      'Use the list you already have: Excel (XLSX) or CSV, with headings in English, Croatian or German. You will see a preview before anything is saved.',
    introWithCalendar:
      'Use the schedule you already have: Excel (XLSX), CSV or a calendar file (ICS). You will see a preview before anything is saved.',
    template: 'Get the template',
    required: 'Required columns',
    optional: 'Optional columns',
  },
  columns: {
    name: 'Name',
    stopName: 'Name',
    first_name: 'First name',
    last_name: 'Last name',
    email: 'Email',
    phone: 'Phone',
    role: 'Role',
    groups: 'Groups',
    locale: 'Language',
    code: 'Code',
    status: 'Status',
    plate: 'Plate',
    label: 'Label',
    seats: 'Seats',
    driver_membership_id: 'Driver',
    lat: 'Latitude',
    lng: 'Longitude',
    kind: 'Type',
    meeting_note: 'Where to wait',
    title: 'Title',
    home_team: 'Home',
    away_team: 'Away',
    starts_at: 'Date and time',
    date: 'Date',
    time: 'Time',
    stop_id: 'Venue',
    calendar_uid: 'Calendar ID',
  },
  hints: {
    name: 'Or first and last name in two columns',
    email: 'A team can share one address',
    phone: 'For example +385 91 555 0101',
    role: 'Rider (the default), driver, coordinator or organizer',
    groups: 'Separated by commas; new ones are created',
    locale: 'For the invitation: English, Croatian or German',
    plate: 'For example ZG 1234-AB',
    label: 'For example Van 4',
    seats: 'Without the driver’s seat',
    driver_membership_id: 'Name or email of one of your drivers',
    stopName: 'For example Hotel Park',
    lat: 'For example 45.8052',
    lng: 'For example 15.9614',
    kind: 'Hotel, venue, airport or other',
    meeting_note: 'For example main entrance, by the flags',
    title: 'Or Home and Away in two columns',
    starts_at: 'In one column or in two',
    stop_id: 'The name of one of your stops',
  },
  chooseFile: 'Choose a file',
  change: 'Change',
  changeFile: 'Change the file',
  uploading: 'Uploading…',
  reading: 'Checking the rows…',
  needsAnswer: 'Needs your answer',
  answerFirst:
    'One thing isn’t clear from the file. Choose an answer to see the preview.',
  needsConnection: 'Importing needs a connection.',
  rowCount_one: '{{count}} row',
  rowCount_other: '{{count}} rows',
  counts: {
    newCount: 'New',
    updatedCount: 'Updated',
    problemCount: 'Need fixing',
  },
  unchanged_one: '{{count}} row is already up to date.',
  unchanged_other: '{{count}} rows are already up to date.',
  timezone:
    'Times without a zone are read in the event’s timezone: {{timezone}}.',
  ignoredColumns_one: 'Column not imported: {{headers}}',
  ignoredColumns_other: 'Columns not imported: {{headers}}',
  newGroups_one: '{{count}} new group',
  newGroups_other: '{{count}} new groups',
  sections: {
    problem: 'Will not be imported',
    updated: 'Updated',
    new: 'New',
  },
  row: 'Row {{number}}',
  entry: 'Entry {{number}}',
  showMore: 'Show more',
  unlistedRows: 'Further rows, not listed here: {{rowCount}}',
  sendInvitations: 'Email invitations now',
  inviteeCount_one: 'To {{count}} participant with a new email address',
  inviteeCount_other: 'To {{count}} participants with a new email address',
  confirm: {
    none: 'Import',
    participants_one: 'Import {{count}} participant',
    participants_other: 'Import {{count}} participants',
    vehicles_one: 'Import {{count}} vehicle',
    vehicles_other: 'Import {{count}} vehicles',
    stops_one: 'Import {{count}} stop',
    stops_other: 'Import {{count}} stops',
    matches_one: 'Import {{count}} match',
    matches_other: 'Import {{count}} matches',
  },
  questions: {
    sheet: 'Which sheet should be imported?',
    column: 'Which column holds “{{column}}”?',
    date_order: 'How should {{subject}} be read?',
    stop: 'Which stop is “{{subject}}”?',
    noVenue: 'Where are the matches without a venue?',
  },
  dayFirst: 'Day, then month',
  monthFirst: 'Month, then day',
  noStops:
    'This event has no stops yet. Add them first, then import the matches.',
  problems: {
    missing_value: '“{{column}}” is empty',
    invalid_value: '“{{value}}” is not valid for “{{column}}”',
    invalid_value_email: '“{{value}}” is not an email address',
    invalid_value_phone: '“{{value}}” is not a phone number',
    invalid_value_role: '“{{value}}” is not a role',
    invalid_value_locale: '“{{value}}” is not English, Croatian or German',
    invalid_value_seats: '“{{value}}” is not a number of seats from 1 to 60',
    invalid_value_lat: '“{{value}}” is not a latitude such as 45.8052',
    invalid_value_lng: '“{{value}}” is not a longitude such as 15.9614',
    invalid_value_kind: '“{{value}}” is not hotel, venue, airport or other',
    invalid_value_date:
      '“{{value}}” is not a valid date with day, month and year',
    invalid_value_time: '“{{value}}” is not a time such as 16:30',
    too_long: '“{{column}}” is too long: “{{value}}”',
    formula_error: 'The formula in “{{column}}” has no result ({{value}})',
    extra_cells:
      '“{{value}}” is beyond the last column. A value with a separator in it needs quotes',
    summary_row: '“{{value}}” looks like a total',
    duplicate_key: 'Repeats no. {{value}} of this file',
    ambiguous_key:
      'Fits more than one of your existing entries. Edit the right one in the app',
    numeric_phone:
      '“{{value}}” was saved as a number. Enter the phone as text, starting with + or 0',
    role_in_use: 'The role can’t change during an open ride or duty',
    own_role: 'An import can’t change your own role',
    unknown_driver: '“{{value}}” is not one of your active drivers',
    ambiguous_driver:
      '“{{value}}” fits several drivers. Use a name or email that only one has',
    unknown_stop: '“{{value}}” is not one of your stops. Choose one above',
    unknown_timezone: '“{{value}}” is not a known timezone',
    clock_change: 'The clock change skips or repeats {{value}} on this day',
    all_day_entry: 'An all-day entry has no start time',
    cancelled_entry:
      'Cancelled in the calendar. If you imported it earlier, delete the match',
    recurring_entry: 'A repeating entry. Add each date as its own match',
  },
  failureTitle: 'Nothing was imported',
  expired: 'This preview has expired. Choose the file again.',
  refusals: {
    unsupported_format:
      'This type of file can’t be read. Save the list as XLSX or CSV.',
    legacy_workbook:
      'This is an old Excel file (XLS), or it has a password. Save it as XLSX without a password.',
    unexpected_calendar:
      'This is a calendar file. Calendars can be imported only as matches.',
    damaged_file:
      'This file is damaged or incomplete. Save or export it again.',
    unbalanced_quotes:
      'Row {{number}} has a misplaced quotation mark. Remove it, or save the list as XLSX.',
    workbook_too_large:
      'This workbook is too large once it is opened. Copy only the list into a new file.',
    too_many_rows:
      'This file has more than {{number}} rows. Split it into smaller files.',
    no_header:
      'No column headings were found. Add a row of headings above the list, as in the template.',
    no_rows:
      'This file has nothing to import. It needs headings and at least one row below them.',
    processing_failed:
      'The server couldn’t process this file. Try again in a few minutes.',
  },
  result: {
    title: 'Import finished',
    complete: 'To correct something later, edit the file and import it again.',
    partial:
      'Some rows were left out. Fix them and import the file again; nothing will be duplicated.',
    invitations_one: '{{count}} invitation is on its way.',
    invitations_other: '{{count}} invitations are on their way.',
    noInvitations:
      'No invitations were sent. You can send them later from the participant list.',
  },
};

export const importsErrors = {
  import_not_ready:
    'The preview is not ready yet. Wait a moment and try again.',
};
