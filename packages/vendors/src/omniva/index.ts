import { z } from 'zod';

import { defineVendor } from '../vendor';

export const omniva = defineVendor({
  name: 'Omniva',
  settings: z.object({}),
  connect: () => ({}),
  probe: () => Promise.resolve(),
});
