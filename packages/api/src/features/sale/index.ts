import type { Feature } from '../../feature';

export const sale: Feature = { routes: [] };
