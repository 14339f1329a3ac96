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

export function toApiError(error) {
  if (isCancel(error)) return new ApiError({ code: 'cancelled' });
  const { data, status } = error.response ?? {};
  if (data?.code) return new ApiError(data, status);
  if (status === 401) return new ApiError({ code: 'unauthorized' }, status);
  // Without our error body, the answer came from a proxy in front of a server that is down.
  return new ApiError({ code: status < 500 ? 'internal' : 'unreachable' }, status);
}

/** The sentence to show for an error. */
export const describeError = (t, error) => t([`errors.${error?.code}`, 'errors.internal']);
