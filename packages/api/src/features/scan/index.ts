import type { Feature } from '../../feature';

export const scan: Feature = { routes: [] };
