import { watchAccess } from '../gate/index.js';
import { policyEventFor } from '../policy/index.js';

const MOST_BUFFERED_BYTES = 4 * 1024 * 1024;
const AS_TEXT = { binary: false };
const POLICY_VIOLATION = 1008;
const TRY_AGAIN = 1013;

/** Serialises an event once, however many people get it. */
export const toFrame = (event) => Buffer.from(JSON.stringify(event));

/** One phone's socket, held under the gate. A class, so that thousands of them share their methods. */
export class Connection {
  #ws;
  #socket;
  #watch;
  #answeredPing = true;
  #hasMissedFrames = false;

  constructor(services, actor, ws, socket) {
    this.#ws = ws;
    this.#socket = socket;
    this.#watch = watchAccess(services, actor, {
      onChange: (next, previous) => {
        const event = policyEventFor(next, previous);
        if (event) this.tell(event);
        // Only a new connection catches up on what was held back.
        if (this.#hasMissedFrames && this.#mayChat) ws.close(TRY_AGAIN);
      },
      onEnd: (problem) => {
        this.tell({ type: 'error', code: problem.code });
        ws.close(POLICY_VIOLATION, problem.code);
      },
    });
    ws.on('pong', () => (this.#answeredPing = true));
    ws.on('close', this.#watch.stop);
  }

  get actor() {
    return this.#watch.actor;
  }

  get isAdmitted() {
    return this.#watch.allows();
  }

  get #mayChat() {
    return this.isAdmitted && this.actor.policy.features.chat;
  }

  /** For what holds no work data. */
  tell(event) {
    this.#write([toFrame(event)]);
  }

  /** For chat content, which stops the moment that access or the feature does. */
  deliver(frames) {
    if (this.#mayChat) this.#write(frames);
    else this.#hasMissedFrames = true;
  }

  checkPulse() {
    if (!this.#answeredPing) return this.drop();
    this.#answeredPing = false;
    this.#ws.ping();
  }

  drop() {
    this.#ws.terminate();
  }

  #write(frames) {
    if (this.#ws.bufferedAmount > MOST_BUFFERED_BYTES) return this.drop();
    // Corked frames leave in one system call.
    this.#socket.cork();
    for (const frame of frames) this.#ws.send(frame, AS_TEXT);
    this.#socket.uncork();
  }
}
