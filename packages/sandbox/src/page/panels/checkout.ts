import type { Panel } from '../panel';

export const checkoutPanel: Panel = { cards: [] };
