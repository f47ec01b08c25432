import { ipKeyGenerator } from "express-rate-limit";

// Some proxies append the source port, which would make each connection a new caller.
const ADDRESS_WITH_PORT_PATTERN = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** The key of the limits per network address: an IPv4 address or an IPv6 /56 network. */
export const getNetworkAddress = ({ ip = "" }) =>
  ipKeyGenerator(ip.replace(ADDRESS_WITH_PORT_PATTERN, "$1$2"));
