import type { StandIn, StandInContext } from '../stand-in';

export function startKlevu(_context: StandInContext): StandIn {
  return { settings: {} };
}
