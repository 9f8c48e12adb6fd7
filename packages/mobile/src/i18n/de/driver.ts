export const driver = {};

export const driverErrors = {
  not_on_duty: 'Beginnen Sie den Dienst, um Fahrten zu übernehmen.',
  vehicle_in_use: 'Ein anderer Fahrer hat Fahrgäste in diesem Fahrzeug.',
  handover_required: 'Ein anderer Fahrer nutzt dieses Fahrzeug.',
  passengers_on_board:
    'Der Dienst kann nicht enden, solange Fahrgäste an Bord sind.',
  assigned_rides_remain: 'Ihnen sind noch Fahrten zugewiesen.',
};
