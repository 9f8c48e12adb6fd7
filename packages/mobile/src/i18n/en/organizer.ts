export const organizer = {};

export const organizerErrors = {
  organizer_required: 'Only an organizer can create an event.',
  event_has_rides:
    'This event has rides, so it can’t be deleted. Their history would be lost.',
  stop_name_taken: 'Another stop already has this name.',
  plate_taken: 'Another vehicle already has this plate.',
  used_by_open_ride:
    'An open ride uses this: {{fromStopName}} → {{toStopName}}. Try again when it has ended.',
  used_by_duty_session:
    'A driver is on duty in this vehicle. Their duty must end first.',
  used_by_match:
    'The match “{{title}}” takes place here. Move or delete it first.',
};
