export const time = {
  today: 'Danas',
  tomorrow: 'Sutra',
  yesterday: 'Jučer',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  patterns: {
    day: 'D.',
    dayMonth: 'D. MMMM',
    full: 'D. MMMM YYYY.',
    weekday: 'ddd',
    weekdayDayMonth: 'ddd D. MMMM',
  },
};
