import type { Panel } from '../panel';

export const alertsAndReviewsPanel: Panel = { cards: [] };
