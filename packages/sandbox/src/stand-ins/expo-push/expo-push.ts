import type { StandIn, StandInContext } from '../stand-in';

export function startExpoPush(_context: StandInContext): StandIn {
  return { settings: {} };
}
