import { perProcess } from '../platform/process.js';
import { toFrame } from './connection.js';

/** No room has this revision, so a feed that holds it reads its members again. */
export const UNKNOWN_REVISION = -1;

export function deliverTo(people, events) {
  const frames = events.map(toFrame);
  for (const person of people) for (const connection of person.connections) connection.deliver(frames);
}

/**
 * Who is connected to this process, and a feed for each of their rooms. A feed is `{id, seq, revision, people}`:
 * its people have been sent every change up to `seq`, and were the members here as of `revision`.
 */
export const audienceOf = perProcess(() => {
  const people = new Map();
  const feeds = new Map();

  function openFeed({ id, seq, revision }) {
    if (!feeds.has(id)) feeds.set(id, { id, seq, revision, people: new Set(), isStale: false });
    return feeds.get(id);
  }

  function closeIfIdle(feed) {
    if (feed.people.size === 0 && !feed.isStale) feeds.delete(feed.id);
  }

  function follow(person, feed) {
    person.feeds.add(feed);
    feed.people.add(person);
  }

  function unfollow(person, feed) {
    person.feeds.delete(feed);
    feed.people.delete(person);
  }

  function setMembers(feed, memberIds) {
    for (const person of feed.people) unfollow(person, feed);
    for (const userId of memberIds) if (people.has(userId)) follow(people.get(userId), feed);
  }

  /** Keeps a person here until `socket` closes. */
  function enter(userId, socket) {
    if (!people.has(userId)) people.set(userId, { id: userId, sockets: 0, connections: new Set(), feeds: new Set() });
    const person = people.get(userId);
    person.sockets += 1;
    socket.on('close', () => {
      person.sockets -= 1;
      if (person.sockets > 0) return;
      people.delete(userId);
      for (const feed of person.feeds) {
        unfollow(person, feed);
        closeIfIdle(feed);
      }
    });
    return person;
  }

  return { people, feeds, openFeed, closeIfIdle, follow, setMembers, enter };
});
