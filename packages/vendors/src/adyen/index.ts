import { z } from 'zod';

import { defineVendor } from '../vendor';

export const adyen = defineVendor({
  name: 'Adyen',
  settings: z.object({}),
  connect: () => ({}),
  probe: () => Promise.resolve(),
});
