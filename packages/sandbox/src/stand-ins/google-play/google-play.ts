import type { StandIn, StandInContext } from '../stand-in';

export function startGooglePlay(_context: StandInContext): StandIn {
  return { settings: {} };
}
