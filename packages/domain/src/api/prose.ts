import type { z } from 'zod';

import { type Length, lengthFault } from '../characters';
import { text } from './fields';

/** The longest emoji sequences take this many UTF-16 units. */
const MOST_UNITS_A_CHARACTER = 16;

/** Text that a person writes at length, trimmed, and measured as they would measure it. */
export function prose(length: Length): z.ZodString {
  return text(length.most * MOST_UNITS_A_CHARACTER)
    .trim()
    .refine(
      (value) => lengthFault(value, length) === null,
      `Must be ${length.least} to ${length.most} characters long`,
    );
}
