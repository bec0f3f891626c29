import ipaddr from 'ipaddr.js';

export interface ProxySettings {
  CLIENT_ADDRESS_HEADER?: string;
  PROXY_HOPS: number;
}

/**
 * The address that a guest's limits are counted for. A forwarding header is read only when the operator names it,
 * and from the right, where their own proxies wrote: the caller can forge whatever stands further left.
 */
export function callerAddress(
  peer: string | undefined,
  header: (name: string) => string | undefined,
  { CLIENT_ADDRESS_HEADER, PROXY_HOPS }: ProxySettings,
): string {
  const forwarded =
    CLIENT_ADDRESS_HEADER && header(CLIENT_ADDRESS_HEADER)?.split(',').at(-PROXY_HOPS)?.trim();
  const text = [forwarded, peer].find((candidate) => candidate && ipaddr.isValid(candidate));
  if (!text) return 'unknown';
  const address = ipaddr.process(text);
  // One IPv6 subscriber has a whole /64 to pick addresses from.
  return (
    address.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`) : address
  ).toString();
}
