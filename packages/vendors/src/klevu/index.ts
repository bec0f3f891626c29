import { z } from 'zod';

import { defineVendor } from '../vendor';

export const klevu = defineVendor({
  name: 'Klevu',
  settings: z.object({}),
  connect: () => ({}),
  probe: () => Promise.resolve(),
});
