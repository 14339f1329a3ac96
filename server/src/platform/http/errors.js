import { STATUS_CODES } from 'node:http';
import { limits } from '@inro/rules/limits.js';
import { Problem } from '../problem.js';

/** Any error as a Problem. An unexpected one is logged, and tells the caller nothing. */
export function toProblem(error, log) {
  if (error instanceof Problem) {
    if (error.cause) log.warn({ error }, 'request failed');
    return error;
  }
  if (error.type === 'entity.too.large') {
    return new Problem('too_large', { message: `The body is over ${error.limit ?? limits.jsonBodyBytes} bytes.` });
  }
  if (error.type === 'entity.parse.failed') return new Problem('invalid_request', { message: 'The body is not JSON.' });
  // Express and its body readers mark the faults of a request this way.
  if (error.expose || (error instanceof URIError && error.status === 400)) return new Problem('invalid_request');
  log.error({ error }, 'unexpected error');
  return new Problem('internal');
}

export const answerErrors = (log) => (error, _req, res, _next) => {
  const problem = toProblem(error, log);
  if (res.headersSent) return res.destroy();
  res.status(problem.status).json(problem);
};

export function refuseUpgrade(socket, problem) {
  const body = JSON.stringify(problem);
  const head = [
    `HTTP/1.1 ${problem.status} ${STATUS_CODES[problem.status]}`,
    'Connection: close',
    'Cache-Control: no-store',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
}
