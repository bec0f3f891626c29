import type { Panel } from '../panel';

export const scanPanel: Panel = { cards: [] };
