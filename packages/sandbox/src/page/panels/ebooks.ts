import type { Panel } from '../panel';

export const ebooksPanel: Panel = { cards: [] };
