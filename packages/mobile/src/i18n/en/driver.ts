export const driver = {
  duty: {
    on: 'On duty',
    off: 'Off duty',
    offHint: 'Your location isn’t shared',
    since: 'Since {{time}}',
    needsConnection: 'Changing duty needs a connection',
    start: 'Go on duty',
    end: 'Go off duty',
    stay: 'Stay on duty',
    openRide: 'Open ride',
    passengersTitle: 'You still have passengers',
    passengersBody:
      'Mark the ride to {{stopName}} as arrived before you go off duty.',
    assignedTitle_one: 'You still have {{count}} assigned ride',
    assignedTitle_other: 'You still have {{count}} assigned rides',
    assignedBody:
      'Rides stay assigned to you until dispatch moves them. Dispatch will see that you are off duty.',
  },
  location: {
    title: 'Share your location on duty',
    explanation:
      'Your riders and dispatch see where the vehicle is, also while your phone is locked. Sharing stops when your duty ends. You can drive without it too.',
    locating: 'finding location',
    sharing: 'sharing location',
    notSharing: 'no location',
    continue: 'Continue',
  },
  ride: {
    toPickup: '{{distance}} km to pickup',
    toDestination: '{{distance}} km to destination',
    now: 'Now',
    waiting: 'Waiting',
    waitingFor: 'Waiting {{duration}}',
    dueIn: 'In {{duration}}',
    pickupAt: 'Pickup at {{time}}',
    quotedNote: '“{{note}}”',
    open: 'Open',
    navigate: 'Navigate',
    navigationFailed: 'No maps app could be opened',
    backToRides: 'Back to rides',
  },
  vehicle: {
    choose: 'Choose a vehicle',
    chooseAnother: 'Choose another vehicle',
    change: 'Change vehicle: {{label}}, {{plate}}, {{seats}}',
    freeSeats: '{{freeSeatCount}} of {{capacity}} free',
    outOfService: 'Out of service',
    seatCount_one: '{{count}} seat',
    seatCount_other: '{{count}} seats',
    usedBy: 'On duty: {{name}}',
    usualDriver: 'Default driver: {{name}}',
    unused: 'Not in use',
    noVehicles: 'This event has no vehicles yet. Ask the organizer to add one.',
  },
  handover: {
    title: 'Take over {{label}}?',
    body: 'This vehicle is with {{names}}. Taking over ends their duty in it.',
    takeRides_one: 'Also take {{count}} assigned ride',
    takeRides_other: 'Also take {{count}} assigned rides',
    takeRidesHint: 'Otherwise dispatch has to find a driver.',
    confirm: 'Take over',
  },
  lists: {
    assigned: 'Assigned',
    available: 'Available',
    finished: 'Finished rides',
    showAvailable: 'See available rides',
    offDutyTitle: 'You’re off duty',
    offDutyBody: 'Go on duty to see and claim rides.',
    noAssignedTitle: 'No rides assigned',
    noAssignedBody:
      'Rides that you claim, and those that dispatch gives you, appear here.',
    noAvailableTitle: 'No rides to claim',
    noAvailableBody:
      'New requests that fit your free seats appear here as they come in.',
    noSeatsTitle: 'No free seats',
    noSeatsBody: 'Requests appear again once your vehicle has room.',
    noFinishedTitle: 'No finished rides yet',
    noFinishedBody:
      'A finished ride keeps its chat open for 24 hours, in case something was left behind.',
  },
  headlines: {
    requested: 'Claim this ride',
    assigned: 'Pick up at {{stopName}}',
    picked_up: 'Drive to {{stopName}}',
    arrived: 'Ride complete',
    cancelled: 'This ride was cancelled',
    no_show: 'The rider didn’t come',
  },
  actions: {
    claim: 'Claim',
    'pick-up': 'Picked up',
    arrive: 'Arrived',
    'no-show': 'No-show',
  },
  confirmations: {
    claim: {
      title: 'Claim this ride early?',
      confirm: 'Claim anyway',
    },
    'pick-up': {
      title: 'Picked up this early?',
      confirm: 'Confirm pickup',
    },
    'no-show': {
      title: 'The rider didn’t come?',
      confirm: 'Mark as no-show',
    },
    earlyBody:
      'The pickup is more than an hour away: {{time}}. The seats stay reserved until then.',
    noShowBody:
      'This ends the ride and tells the rider. It can’t be undone, so try calling first.',
  },
  unavailable: {
    taken: {
      title: 'Ride already taken',
      body: 'Another driver has this ride.',
    },
    cancelled: {
      title: 'This ride was cancelled',
      body: 'Nobody needs to be picked up.',
    },
    revoked: {
      title: 'No longer assigned to you',
      body: 'This ride was taken off your list. You don’t need to drive it.',
    },
    unknown: {
      title: 'Ride no longer available',
      body: 'It went to another driver or was cancelled.',
    },
  },
};

export const driverErrors = {
  not_on_duty: 'Go on duty to claim rides.',
  vehicle_in_use: 'Another driver has passengers in this vehicle.',
  handover_required: 'Another driver is using this vehicle.',
  passengers_on_board: 'Duty can’t end while passengers are on board.',
  assigned_rides_remain: 'Rides are still assigned to you.',
};
