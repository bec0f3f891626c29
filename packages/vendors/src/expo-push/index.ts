import { z } from 'zod';

import { defineVendor } from '../vendor';

export const expoPush = defineVendor({
  name: 'Expo Push',
  settings: z.object({}),
  connect: () => ({}),
  probe: () => Promise.resolve(),
});
