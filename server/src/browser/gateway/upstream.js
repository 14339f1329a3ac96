import { dispatcherFor } from '../../connectors/index.js';
import { Problem } from '../../platform/problem.js';

const CERTIFICATE_FAULT = /CERT|UNABLE_TO_(VERIFY|GET_ISSUER)/;

/** An app trusts a bare user header only because nobody else can reach it, so that goes to private networks alone. */
export const dispatcherOf = ({ services, actor, app }) =>
  dispatcherFor(services, actor.tenant, { browsing: true, privateOnly: app.options.signOn === 'header' });

export function toUpstreamProblem(cause) {
  if (cause instanceof Problem) return cause;
  return new Problem('connector_unavailable', {
    cause,
    ...(CERTIFICATE_FAULT.test(cause.code) && { reason: 'certificate' }),
  });
}

const BUFFERED_BYTES = 128 * 1024;

/**
 * Sends the request, and writes the answer's body into the stream that `answerFrom(exchange, res, status, headers)`
 * returns, no faster than that stream takes it.
 */
export function relay(exchange, request, res, answerFrom) {
  return new Promise((resolve, reject) => {
    let sink;
    let finished = false;
    dispatcherOf(exchange).dispatch(request, {
      onRequestStart(controller) {
        const abandon = () => finished || controller.abort(new Error('Nobody waits for this answer'));
        if (res.destroyed) abandon();
        else res.on('close', abandon);
      },
      onResponseStart(_controller, status, headers) {
        if (status >= 200) sink = answerFrom(exchange, res, status, headers);
      },
      onResponseData(controller, chunk) {
        if (sink.write(chunk) || sink.writableLength < BUFFERED_BYTES) return;
        controller.pause();
        sink.once('drain', () => controller.resume());
      },
      onResponseEnd() {
        finished = true;
        sink.end();
        resolve();
      },
      onResponseError(_controller, error) {
        finished = true;
        reject(toUpstreamProblem(error));
      },
    });
  });
}
