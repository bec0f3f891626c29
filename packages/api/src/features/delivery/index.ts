import type { Feature } from '../../feature';

export const delivery: Feature = { routes: [] };
