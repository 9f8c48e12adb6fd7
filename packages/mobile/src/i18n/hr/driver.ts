export const driver = {};

export const driverErrors = {
  not_on_duty: 'Započnite dužnost da biste preuzimali vožnje.',
  vehicle_in_use: 'Drugi vozač ima putnike u ovom vozilu.',
  handover_required: 'Ovo vozilo koristi drugi vozač.',
  passengers_on_board: 'Dužnost se ne može završiti dok su putnici u vozilu.',
  assigned_rides_remain: 'Još imate dodijeljenih vožnji.',
};
