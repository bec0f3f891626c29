import type { Feature } from '../../feature';

export const feedback: Feature = { routes: [] };
