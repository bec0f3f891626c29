import type { Feature } from '../../feature';
import { sendRefunds } from './send-refunds';
import { adyenWebhook } from './webhook';

export const payments: Feature = { routes: [adyenWebhook], jobs: [sendRefunds] };
