import type { Panel } from '../panel';

export const discoveryPanel: Panel = { cards: [] };
