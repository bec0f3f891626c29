import type { StandIn, StandInContext } from '../stand-in';

export function startOmniva(_context: StandInContext): StandIn {
  return { settings: {} };
}
