export const time = {
  today: 'Heute',
  tomorrow: 'Morgen',
  yesterday: 'Gestern',
  hours: '{{hours}} Std.',
  minutes: '{{minutes}} Min.',
  patterns: {
    day: 'D.',
    dayMonth: 'D. MMMM',
    full: 'D. MMMM YYYY',
    weekday: 'ddd',
    weekdayDayMonth: 'ddd, D. MMMM',
  },
};
