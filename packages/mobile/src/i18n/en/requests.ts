const incompatibleRequest =
  'The server didn’t understand this request. Update the app and try again.';

export const validation = {
  required: 'Fill in this field.',
  invalid: 'Check this value.',
};

export const requestErrors = {
  network: 'No connection to the server. Check your network and try again.',
  unexpected: 'That didn’t work. Try again.',
  invalid_input: 'Some details aren’t valid. Check them and try again.',
  not_found: 'This is no longer available.',
  body_too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'Something went wrong on our side. Try again.',
  server_busy: 'Vozi is very busy right now. Try again in a moment.',
  service_unavailable:
    'The service is briefly unavailable. Try again in a moment.',
  malformed_body: incompatibleRequest,
  method_not_allowed: incompatibleRequest,
  unsupported_content_type: incompatibleRequest,
};
