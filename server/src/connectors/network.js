import ipaddr from 'ipaddr.js';
import { Problem } from '../platform/problem.js';

// Link-local addresses, where clouds keep their metadata services, can never be granted.
const GRANTABLE_RANGES = ['loopback', 'private', 'uniqueLocal', 'carrierGradeNat'];
// The metadata services of Azure, Alibaba, AWS and Google that lie outside that range.
const CLOUD_INTERNALS = ['168.63.129.16', '100.100.100.200', 'fd00:ec2::254', 'fd20:ce::254'];
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

/** `private` for an address in the tenant's own networks, `public`, or `forbidden`. */
export function classifyAddress(text, privateNetworks) {
  const address = ipaddr.process(text);
  if (CLOUD_INTERNALS.includes(address.toString())) return 'forbidden';
  if (address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6))) return 'public';
  const isGranted = privateNetworks
    .map((network) => ipaddr.parseCIDR(network))
    .some((network) => network[0].kind() === address.kind() && address.match(network));
  return isGranted && GRANTABLE_RANGES.includes(address.range()) ? 'private' : 'forbidden';
}

/**
 * The one way out to the network, for hosts that tenants name. Connect to the returned `address`, never to the name,
 * which could resolve elsewhere the second time. Unless `isPrivate`, the connection needs verified TLS.
 */
export async function checkedTarget({ lookUpHost }, tenant, host) {
  const hostname = host.replace(/^\[|\]$/g, '');
  const addresses = await lookUpHost(hostname).catch((cause) => {
    throw new Problem('connector_unavailable', { cause });
  });
  const allowed = addresses
    .map((address) => ({ address, kind: classifyAddress(address, tenant.privateNetworks) }))
    .filter(({ kind }) => kind !== 'forbidden');
  // Many servers have an IPv6 address but no route for it.
  const target = allowed.find(({ address }) => ipaddr.IPv4.isValid(address)) ?? allowed[0];
  if (!target) throw new Problem('address_not_allowed');
  return {
    address: target.address,
    servername: ipaddr.isValid(hostname) ? undefined : hostname,
    isPrivate: target.kind === 'private',
  };
}
