import type { StandIn, StandInContext } from '../stand-in';

export function startAppStore(_context: StandInContext): StandIn {
  return { settings: {} };
}
