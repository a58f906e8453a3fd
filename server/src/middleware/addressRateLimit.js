import ipaddr from 'ipaddr.js';

/** Returns the IPv4 address, or the /64 prefix: one IPv6 subscriber has all its addresses. */
export function getClientAddress(request) {
  if (!ipaddr.isValid(request.ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(request.ip);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}

export function limitByAddress(rateLimiter, countPoints = () => 1) {
  return async (request, _response, next) => {
    await rateLimiter.consumePoints(
      getClientAddress(request),
      countPoints(request),
    );
    next();
  };
}
