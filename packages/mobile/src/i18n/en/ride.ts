export const ride = {
  stopKinds: {
    hotel: 'Hotel',
    venue: 'Venue',
    airport: 'Airport',
    other: 'Other',
  },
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

export const rideErrors = {
  same_stops: 'Choose two different stops.',
  too_many_passengers: 'The passenger limit for one request is {{limit}}.',
  outside_service_hours: 'There is no transport at this time.',
  time_in_past: 'This time has already passed.',
  open_ride_exists:
    'There is already an open ride. It must finish or be cancelled first.',
  ride_already_taken: 'Ride already taken',
  invalid_ride_status:
    'The ride’s status has changed, so this is no longer possible.',
  invalid_ride_status_cancelled: 'This ride was cancelled.',
  not_ride_driver: 'This ride is no longer assigned to you.',
  version_conflict:
    'Someone else just changed this ride. Check it and try again.',
  client_id_reused: 'This was already sent.',
  capacity_exceeded:
    'Not enough seats: {{passengerCount}} needed, {{freeSeatCount}} free.',
  driver_required: 'Choose a driver for this vehicle.',
  vehicle_required: 'Choose a vehicle for this driver.',
};
