import { errorCatalogue } from '@inro/rules/errors.js';

/** An error from the catalogue. Its message and details reach the caller; its cause does not. */
export class Problem extends Error {
  constructor(code, { message, cause, ...details } = {}) {
    const [status, defaultMessage] = errorCatalogue[code];
    super(message ?? defaultMessage, { cause });
    this.code = code;
    this.status = status;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

const MOST_ISSUES_NAMED = 5;

const describeIssue = ({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message);

/** The parsed value, or an `invalid_request` that names the fields at fault. */
export function validate(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const message = error.issues.slice(0, MOST_ISSUES_NAMED).map(describeIssue).join('; ');
  throw new Problem('invalid_request', { message });
}

export function found(value) {
  if (!value) throw new Problem('not_found');
  return value;
}
