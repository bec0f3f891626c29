import { z } from 'zod';

import { defineVendor } from '../vendor';

export const smtp = defineVendor({
  name: 'SMTP',
  settings: z.object({}),
  connect: () => ({}),
  probe: () => Promise.resolve(),
});
