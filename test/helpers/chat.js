import { newId } from '../../server/src/platform/ids.js';
import { openSocket } from './socket.js';

/** A person with an open socket. `ask(event)` gives the server's answer to it, and `say` the stored message. */
export async function connect(server, person) {
  const socket = await openSocket(server, person);
  function ask({ clientId = newId(), ...event }) {
    socket.send({ ...event, clientId });
    return socket.next(
      ['message', 'done', 'error'],
      (answer) => (answer.clientId ?? answer.message.clientId) === clientId,
    );
  }
  async function say(room, body, fields) {
    const answer = await ask({ type: 'send', roomId: room.id, body, ...fields });
    if (answer.type === 'error') throw new Error(`The message was refused: ${answer.code}`);
    return answer.message;
  }
  return { ...person, ...socket, ask, say };
}

export const addGroup = async (creator, others, title = 'Sales East') =>
  (await creator.post('/rooms', { title, memberIds: others.map(({ id }) => id) })).body;

/** A new company in which Emi and Taro share a `room` and Nao is outside it. All three are connected. */
export async function addChatters(inro, options) {
  const company = await inro.addCompany(options);
  const join = async (name) => connect(inro, await company.addPerson(name));
  const [emi, taro, nao] = await Promise.all(['Emi Kondo', 'Taro Imai', 'Nao Hara'].map(join));
  return { company, emi, taro, nao, room: await addGroup(emi, [taro]) };
}

/** Every item of a list, across its pages. */
export async function fetchAll(person, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await person.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

export const numbered = (count, prefix = 'Line') =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

export const sayAll = (person, room, bodies) => Promise.all(bodies.map((body) => person.say(room, body)));

export const bodiesOf = (messages) => messages.map(({ body }) => body);

export const NO_RATE_LIMIT = { environment: { CHAT_RATE_LIMIT: '100000' } };
