import type { Feature } from '../../feature';
import { sendMail } from './send-mail';

export const mail: Feature = { routes: [], jobs: [sendMail] };
