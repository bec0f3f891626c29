import { z } from 'zod';

import { defineVendor } from '../vendor';

export const googleBooks = defineVendor({
  name: 'Google Books',
  settings: z.object({}),
  connect: () => ({}),
  probe: () => Promise.resolve(),
});
