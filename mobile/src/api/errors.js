import { isCancel } from 'axios';

/** `code` is one from the server's catalogue, `unreachable` or `cancelled`. `details` is the rest of the answer. */
export class ApiError extends Error {
  constructor({ code, message, ...details }, status) {
    super(message ?? code);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

// A request for a picture gets its error body as bytes, so only the status tells.
const CODES_BY_STATUS = { 401: 'unauthorized', 403: 'forbidden', 404: 'not_found' };

export function toApiError(error) {
  if (isCancel(error)) return new ApiError({ code: 'cancelled' });
  const { data, status } = error.response ?? {};
  if (data?.code) return new ApiError(data, status);
  if (CODES_BY_STATUS[status]) return new ApiError({ code: CODES_BY_STATUS[status] }, status);
  // Without our error body, the answer came from a proxy in front of a server that is down.
  return new ApiError({ code: status < 500 ? 'internal' : 'unreachable' }, status);
}

/** The sentence to show for an error. */
export const describeError = (t, error) => t([`errors.${error?.code}`, 'errors.internal']);
