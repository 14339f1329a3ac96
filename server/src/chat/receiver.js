import { RateLimiterMemory } from 'rate-limiter-flexible';
import { toProblem } from '../platform/http/errors.js';
import { Problem, validate } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { deleteMessage, editMessage, reactToMessage } from './changing.js';
import { clientEventSchema, clientIdSchema, parseFrame } from './clientEvents.js';
import { toFrame } from './connection.js';
import { groupCommitOf } from './groupCommit.js';
import { draftMessage, storeMessage } from './sending.js';
import { announceTyping, markRead } from './signals.js';

const MOST_WAITING_FRAMES = 64;

const ACTIONS = {
  edit: editMessage,
  delete: deleteMessage,
  react: reactToMessage,
  read: markRead,
  typing: announceTyping,
};

const limiterOf = perProcess(({ settings }) => new RateLimiterMemory({ points: settings.chatRateLimit, duration: 1 }));
const [yes, no] = [() => true, () => false];

/** Handles one connection's frames in the order that they came, and stops reading while too many wait. */
export class Receiver {
  #services;
  #connection;
  #ws;
  #waiting = [];

  constructor(services, connection, ws) {
    this.#services = services;
    this.#connection = connection;
    this.#ws = ws;
  }

  async receive(data) {
    const withinRate = limiterOf(this.#services).consume(this.#connection.actor.user.id).then(yes, no);
    const waiting = this.#waiting;
    waiting.push({ data, withinRate });
    if (waiting.length > MOST_WAITING_FRAMES) this.#ws.pause();
    if (waiting.length > 1) return;
    for (; waiting.length > 0; waiting.shift()) await this.#handle(waiting[0]);
    if (this.#ws.isPaused) this.#ws.resume();
  }

  async #handle({ data, withinRate }) {
    let frame;
    try {
      frame = parseFrame(data);
      if (!(await withinRate)) throw new Problem('rate_limited');
      await this.#act(validate(clientEventSchema, frame));
    } catch (error) {
      this.#refuse(error, frame);
    }
  }

  async #act(event) {
    const connection = this.#connection;
    const { actor } = connection;
    if (event.type === 'ping') return connection.tell({ type: 'pong' });
    if (!connection.isAdmitted) throw new Problem('unavailable');
    if (!actor.policy.features.chat) throw new Problem('feature_disabled');
    if (event.type === 'send') return this.#send(await draftMessage(this.#services, actor, event));
    await ACTIONS[event.type](this.#services, actor, event);
    if (event.clientId) connection.tell({ type: 'done', clientId: event.clientId });
  }

  /** Batches keep their order, so the next frame need not wait for this commit, unless the database is behind. */
  #send(draft) {
    const settled = storeMessage(this.#services, draft).then(
      (repeat) => repeat && this.#connection.deliver([toFrame(repeat)]),
      (error) => this.#refuse(error, draft),
    );
    return groupCommitOf(this.#services).isBacklogged() ? settled : null;
  }

  #refuse(error, frame) {
    const clientId = clientIdSchema.safeParse(frame?.clientId).data;
    this.#connection.tell({ type: 'error', ...toProblem(error, this.#services.log).toJSON(), clientId });
  }
}
