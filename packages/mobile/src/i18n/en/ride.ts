export const ride = {
  status: {
    requested: 'Requested',
    assigned: 'Driver assigned',
    picked_up: 'Picked up',
    arrived: 'Arrived',
    cancelled: 'Cancelled',
    no_show: 'No-show',
  },
  call: 'Call {{name}}',
  chooseStop: 'Choose a stop',
  from: 'From',
  to: 'To',
  openChat: 'Open chat',
  overCapacity: 'Over capacity: {{load}} of {{capacity}}',
  passengerCount_one: '{{count}} passenger',
  passengerCount_other: '{{count}} passengers',
  plate: 'Licence plate {{plate}}',
  progress: 'Ride progress: {{status}}',
  route: 'From {{fromName}} to {{toName}}',
  seatsTaken: 'Seats taken: {{load}} of {{capacity}}',
  swapStops: 'Swap pickup and destination',
  upcomingStep: '{{label}}: not yet',
};

export const rideErrors = {};
