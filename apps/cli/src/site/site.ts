import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { settingsSchema } from '@bookstore/api/settings';
import { brand } from '@bookstore/domain/brand';
import { API_PATH } from '@bookstore/domain/hosting';
import { z } from 'zod';

/** The web build lists here the hashes of its inline scripts: a `srcdoc` frame inherits the app's policy. */
export const INLINE_SCRIPTS_FILE = 'inline-scripts.json';

/** Files under these have their content's hash in their name. */
export const IMMUTABLE_FOLDERS = ['/_expo/static/', '/assets/'];
export const CACHE_FOR_EVER = 'public, max-age=31536000, immutable';

const FINGERPRINT = '[0-9A-F]{2}(:[0-9A-F]{2}){31}';

export const siteSettingsSchema = settingsSchema
  .pick({ PUBLIC_URL: true, SUPABASE_URL: true, SUPABASE_PUBLISHABLE_KEY: true, SANDBOX: true })
  .extend({
    MAPBOX_TOKEN: z.string().startsWith('pk.', 'expected a public token, which starts pk.').optional(),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}$/, 'expected ten capitals and digits')
      .optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .regex(
        new RegExp(`^${FINGERPRINT}(,${FINGERPRINT})*$`),
        'expected fingerprints such as AB:12:…, split by commas',
      )
      .optional(),
  });

export type SiteSettings = z.infer<typeof siteSettingsSchema> & {
  /** The origin that serves the API. */
  apiOrigin: string;
};

/** The JSON files that differ from shop to shop, by path. */
export function siteFiles(settings: SiteSettings): Record<string, unknown> {
  const { APPLE_TEAM_ID, ANDROID_CERT_SHA256, SUPABASE_URL, apiOrigin } = settings;
  return {
    '/config.json': {
      supabaseUrl: SUPABASE_URL,
      publishableKey: settings.SUPABASE_PUBLISHABLE_KEY,
      apiUrl: apiOrigin === SUPABASE_URL ? undefined : apiOrigin + API_PATH,
      mapboxToken: settings.MAPBOX_TOKEN,
      sandbox: settings.SANDBOX,
      storeUrl: settings.SANDBOX ? '/sandbox/vendors/appStore' : undefined,
    },
    '/.well-known/apple-app-site-association': {
      applinks: {
        details: APPLE_TEAM_ID
          ? [{ appIDs: [`${APPLE_TEAM_ID}.${brand.appId}`], components: [{ '/': '*' }] }]
          : [],
      },
    },
    '/.well-known/assetlinks.json': ANDROID_CERT_SHA256
      ? [
          {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
              namespace: 'android_app',
              package_name: brand.appId,
              sha256_cert_fingerprints: ANDROID_CERT_SHA256.split(','),
            },
          },
        ]
      : [],
  };
}

/** The headers for every page and file of the web app. */
export function siteHeaders(settings: SiteSettings, webFolder: string): Record<string, string> {
  const inlineScripts = JSON.parse(readFileSync(join(webFolder, INLINE_SCRIPTS_FILE), 'utf8')) as string[];
  const servers = new Set([settings.SUPABASE_URL, settings.apiOrigin].map((url) => new URL(url).origin));
  const policy = {
    'default-src': ["'self'"],
    // The barcode reader is WebAssembly.
    'script-src': ["'self'", "'wasm-unsafe-eval'", ...inlineScripts],
    // react-native-web and e-books write their styles inline.
    'style-src': ["'self'", "'unsafe-inline'"],
    // Suppliers host their own covers.
    'img-src': ["'self'", 'https:', 'data:', 'blob:'],
    'font-src': ["'self'", 'data:', 'blob:'],
    'connect-src': [
      "'self'",
      ...servers,
      'https://storage.googleapis.com',
      'https://api.mapbox.com',
      'data:',
      'blob:',
    ],
    // The payment page passes through banks' own.
    'frame-src': ["'self'", 'https:', 'blob:'],
    'worker-src': ["'self'", 'blob:'],
    'object-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'self'"],
  };
  return {
    'Content-Security-Policy': Object.entries(policy)
      .map((directive) => directive.flat().join(' '))
      .join('; '),
    'Permissions-Policy': 'camera=(self), geolocation=(self), accelerometer=(self), microphone=()',
    'Referrer-Policy': 'strict-origin',
    'X-Content-Type-Options': 'nosniff',
    ...(settings.PUBLIC_URL.startsWith('https:') && { 'Strict-Transport-Security': 'max-age=31536000' }),
  };
}
