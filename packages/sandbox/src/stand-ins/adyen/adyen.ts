import type { StandIn, StandInContext } from '../stand-in';

export function startAdyen(_context: StandInContext): StandIn {
  return { settings: {} };
}
