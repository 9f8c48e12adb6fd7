export const driver = {};

export const driverErrors = {
  not_on_duty: 'Go on duty to claim rides.',
  vehicle_in_use: 'Another driver has passengers in this vehicle.',
  handover_required: 'Another driver is using this vehicle.',
  passengers_on_board: 'Duty can’t end while passengers are on board.',
  assigned_rides_remain: 'Rides are still assigned to you.',
};
