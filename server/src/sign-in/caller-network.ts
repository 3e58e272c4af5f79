import ipaddr from 'ipaddr.js';

// A home is commonly given this many fixed bits, and can choose the rest for every request.
const IPV6_PREFIX = 56;

// Some proxies forward the caller's port too, which is new with each connection.
const WITH_PORT = /^(?:\[(.+)]|([\d.]+)):\d+$/;

/** The part of a caller's address that they cannot change at will. */
export function networkOf(callerIp: string): string {
  const text = callerIp.replace(WITH_PORT, '$1$2');
  if (!ipaddr.isValid(text)) return 'unknown';

  const address = ipaddr.process(text);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX}`).toString();
}
