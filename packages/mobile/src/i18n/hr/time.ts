export const time = {
  today: 'Danas',
  tomorrow: 'Sutra',
  yesterday: 'Jučer',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  // dayjs uses the genitive month only if the dot after the day is escaped.
  patterns: {
    day: 'D.',
    dayMonth: 'D[.] MMMM',
    full: 'D[.] MMMM YYYY.',
    weekday: 'ddd',
    weekdayDayMonth: 'ddd D[.] MMMM',
  },
};
