import type { Panel } from '../panel';
import { alertsPanel } from './alerts';
import { reviewsPanel } from './reviews';

export const alertsAndReviewsPanel: Panel = {
  cards: [...alertsPanel.cards, ...reviewsPanel.cards],
  actions: { ...alertsPanel.actions, ...reviewsPanel.actions },
};
