import type { Feature } from '../../feature';

export const payments: Feature = { routes: [] };
