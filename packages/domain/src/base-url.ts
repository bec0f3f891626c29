import { z } from 'zod';

/** An address that paths are added to, so it ends in no slash. */
export const baseUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
