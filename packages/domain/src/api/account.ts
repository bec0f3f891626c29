import { z } from 'zod';

import { locales } from '../locales';
import { endpoint } from './endpoint';
import { id, instant, text } from './fields';

export const MAX_DISPLAY_NAME_LENGTH = 50;
export const PASSWORD_LENGTH = { least: 8, most: 72 };

export const displayName = text(MAX_DISPLAY_NAME_LENGTH).trim().min(1);
/** Auth hashes with bcrypt, whose limit is in bytes: a Cyrillic letter takes two. */
export const newPassword = z
  .string()
  .min(PASSWORD_LENGTH.least)
  .refine((password) => new TextEncoder().encode(password).length <= PASSWORD_LENGTH.most);
export const emailAddress = z
  .string()
  .trim()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

const preferencesSchema = z.object({
  displayName: z.string(),
  locale: z.enum(locales).describe('The language of pushes and e-mails.'),
  notifyWishlist: z.boolean(),
  notifyOffers: z.boolean(),
  notifyAtNight: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const profileSchema = preferencesSchema.extend({ id, email: z.string().nullable() }).meta({ id: 'Profile' });

export type Profile = z.infer<typeof profileSchema>;

export const getProfile = endpoint({
  method: 'GET',
  path: '/account',
  summary: 'My name, language and alert settings',
  access: 'customer',
  reply: profileSchema,
});

export const updateProfile = endpoint({
  method: 'PATCH',
  path: '/account',
  summary: 'Change my name, language or alert settings',
  access: 'customer',
  body: preferencesSchema
    .extend({ displayName })
    .partial()
    .refine((changes) => Object.keys(changes).length > 0, 'Names nothing to change'),
  reply: profileSchema,
});

export const exportMyData = endpoint({
  method: 'GET',
  path: '/account/data',
  summary: 'All that the shop keeps about me, a list of rows under each heading',
  access: 'customer',
  reply: z.object({ exportedAt: instant, data: z.record(z.string(), z.array(z.looseObject({}))) }),
});

export const deleteAccount = endpoint({
  method: 'POST',
  path: '/account/deletion',
  summary: 'Delete my account for good',
  access: 'customer',
  body: z.object({ password: text(1000).min(1) }),
  problems: ['wrong_password', 'try_later'],
});
