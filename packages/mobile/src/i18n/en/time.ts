export const time = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  patterns: {
    day: 'D',
    dayMonth: 'D MMMM',
    full: 'D MMMM YYYY',
    weekday: 'ddd',
    weekdayDayMonth: 'ddd D MMMM',
  },
};
