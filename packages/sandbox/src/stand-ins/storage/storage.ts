import type { StandIn, StandInContext } from '../stand-in';

export function startStorage(_context: StandInContext): StandIn {
  return { settings: {} };
}
