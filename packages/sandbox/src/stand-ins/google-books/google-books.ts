import type { StandIn, StandInContext } from '../stand-in';

export function startGoogleBooks(_context: StandInContext): StandIn {
  return { settings: {} };
}
