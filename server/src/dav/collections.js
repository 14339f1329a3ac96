import { DAY } from '@inro/rules/limits.js';
import { LRUCache } from 'lru-cache';
import { Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { collectionIdOf } from './ids.js';
import { childrenNamed, hasChild, hrefsOf, textOf } from './multistatus.js';

const COLLECTION_PROPS = [
  'd:resourcetype',
  'd:displayname',
  'd:current-user-privilege-set',
  'c:supported-calendar-component-set',
];
const WRITE_PRIVILEGES = ['all', 'write', 'write-content'];

const homesOf = perProcess(() => new LRUCache({ max: 10_000, ttl: DAY }));

const linksIn = (resource, prop) =>
  hrefsOf(resource.props[prop]).flatMap((href) => URL.parse(href, resource.url)?.href ?? []);

function whenNotDav(otherwise) {
  return (error) => {
    if (error.code !== 'not_found' && error.code !== 'connector_refused') throw error;
    return otherwise();
  };
}

const refuseAddress = whenNotDav(() => {
  throw new Problem('connector_refused', { message: "The connector's address leads to no collections." });
});

/** Where a person's collections are, from a server's root, a principal, a home or one collection (RFC 6764). */
export async function discover({ client, protocol, baseUrl }) {
  const probe = (url) => client.propfind(url, '0', ['d:resourcetype', 'd:current-user-principal']);
  const [start = { url: baseUrl, props: {} }] = await probe(baseUrl).catch(
    whenNotDav(() => probe(new URL(protocol.wellKnown, baseUrl))),
  );
  if (hasChild(start.props.resourcetype, protocol.collection)) return { urls: [start.url], depth: '0', aliases: [] };

  const homeSet = `${protocol.collection}-home-set`;
  const [principalUrl = start.url] = linksIn(start, 'current-user-principal');
  const [principal = start] = await client.propfind(principalUrl, '0', [`c:${homeSet}`, 'c:calendar-user-address-set']);
  const urls = linksIn(principal, homeSet);
  const aliases = hrefsOf(principal.props['calendar-user-address-set']).map((href) => href.split(/^mailto:/i)[1]);
  return { urls: urls.length ? urls : [start.url], depth: '1', aliases };
}

function holdsItems(protocol, { props }) {
  const components = childrenNamed(props['supported-calendar-component-set'], 'comp');
  const isTaskList = components.length > 0 && !components.some(({ attributes }) => attributes.name === 'VEVENT');
  return hasChild(props.resourcetype, protocol.collection) && !isTaskList;
}

function toCollection({ connectorId }, { url, props }) {
  const privileges = childrenNamed(props['current-user-privilege-set'], 'privilege');
  const grants = (name) => privileges.some((privilege) => hasChild(privilege, name));
  return {
    id: collectionIdOf(connectorId, url),
    connectorId,
    url: url.replace(/\/?$/, '/'),
    name: textOf(props.displayname) ?? '',
    writable: privileges.length === 0 || WRITE_PRIVILEGES.some(grants),
  };
}

export const knownCollections = (link) => homesOf(link.services).get(link.key)?.collections ?? [];

/** The person's calendars or address books as they are now, with the `addresses` that the server knows them by. */
export async function listCollections(link) {
  const homes = homesOf(link.services);
  try {
    const home = homes.get(link.key) ?? (await discover(link));
    homes.set(link.key, home, { noUpdateTTL: true });
    const addresses = [...home.aliases, ...link.knownAs].filter(Boolean).map((address) => address.toLowerCase());
    const resources = await Promise.all(
      home.urls.map((url) => link.client.propfind(url, home.depth, COLLECTION_PROPS)),
    );
    home.collections = resources
      .flat()
      .filter((resource) => holdsItems(link.protocol, resource))
      .map((resource) => ({ ...toCollection(link, resource), addresses }));
    return home.collections;
  } catch (error) {
    homes.delete(link.key);
    return refuseAddress(error);
  }
}

/** One collection, to work on an item in it. The connector checks the right to that item, so a known one will do. */
export async function findCollection(link, collectionId) {
  const findIn = (collections) => collections.find(({ id }) => id === collectionId);
  return findIn(knownCollections(link)) ?? findIn(await listCollections(link));
}
