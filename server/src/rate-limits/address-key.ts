import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PART_COUNT = 4;

/** One IPv6 subscriber controls a whole /64 network, so its addresses share a counter. */
export function getAddressKey(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) {
    return clientAddress;
  }
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : address.toString();
}
