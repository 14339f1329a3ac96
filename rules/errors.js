import { limits } from './limits.js';

/** Every error that the server gives, by code: [HTTP status, default message]. */
export const errorCatalogue = {
  invalid_request: [400, 'The request is not valid.'],
  unauthorized: [401, 'Sign in to continue.'],
  forbidden: [403, 'Only an administrator can do this.'],
  not_found: [404, 'Not found.'],
  conflict: [409, 'This was changed elsewhere in the meantime.'],
  already_exists: [409, 'This already exists.'],
  too_large: [413, 'The request is too large.'],
  limit_reached: [400, 'A limit was reached.'],
  rate_limited: [429, 'Too many attempts. Wait, then try again.'],
  internal: [500, 'Something went wrong on the server.'],
  not_configured: [503, 'This server is not set up for that.'],
  unavailable: [503, 'The server cannot answer right now.'],

  invalid_credentials: [401, 'The company code, email or password is wrong.'],
  invalid_code: [401, 'The code is wrong or has expired.'],
  code_required: [401, 'Enter the sign-in code that was just sent.'],
  wrong_password: [400, 'The current password is wrong.'],
  sign_in_method_disabled: [403, 'This company does not allow that way of signing in.'],
  last_administrator: [409, 'A company needs at least one administrator.'],

  contract_inactive: [403, "The company's contract is inactive."],
  outside_usage_hours: [403, 'You are outside usage hours.'],
  feature_disabled: [403, 'The administrator has switched this feature off.'],

  invalid_body: [400, `A message has 1 to ${limits.messageCharacters} characters.`],
  not_your_message: [403, 'Only the sender can change a message.'],
  not_editable: [400, 'This message cannot be edited.'],

  site_not_permitted: [403, 'Site not permitted'],

  connector_missing: [409, 'The company has not set up this connector.'],
  connector_not_connected: [409, 'Connect your account first.'],
  connector_unauthorized: [401, 'The connected system no longer accepts your account.'],
  connector_refused: [422, 'The connected system refused this.'],
  connector_unavailable: [502, 'The connected system did not answer.'],
  address_not_allowed: [502, 'The connector points at an address that this company may not reach.'],

  file_too_large: [413, 'File too large to view'],
  unreadable: [422, 'This cannot be read.'],
  label_required: [400, 'Choose a sensitivity label.'],
  recipients_refused: [422, 'The mail server refused some recipients.'],
};
