import { App, type EmailDriver } from '@supabase/lite';
import { createPostgresConnection } from '@supabase/lite/postgres';

export interface AuthOptions {
  databaseUrl: string;
  shopUrl: string;
  jwtSecret: string;
  publishableKey: string;
  secretKey: string;
  /** As on a hosted project: sign-up gives no session until the address is confirmed. */
  confirmEmails: boolean;
  mailer: EmailDriver;
}

export interface Auth {
  /** Hand it only `/auth/v1/*`: its other routes show the database password and rewrite our grants. */
  fetch: (request: Request) => Promise<Response>;
  createSchema: () => Promise<void>;
  close: () => Promise<void>;
}

const JSONB_OID = 3802;

/** The library hands its driver JSON as text, which would be stored as a JSON string and hidden from triggers. */
const jsonb = {
  to: JSONB_OID,
  from: [JSONB_OID],
  serialize: (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value)),
  parse: (text: string): unknown => JSON.parse(text),
};

/** Supabase's own TypeScript Auth server. */
export function openAuth(options: AuthOptions): Auth {
  const connection = createPostgresConnection({
    url: options.databaseUrl,
    postgresOptions: { max: 4, onnotice: () => undefined, types: { jsonb } },
  });
  const app = new App({
    connection,
    // The links in e-mails lead here.
    api: { external_url: options.shopUrl },
    auth: {
      enabled: true,
      site_url: options.shopUrl,
      additional_redirect_urls: [`${options.shopUrl}/**`],
      jwt_secret: options.jwtSecret,
      publishable_key: options.publishableKey,
      secret_key: options.secretKey,
      minimum_password_length: 8,
      email: { enable_confirmations: options.confirmEmails },
    },
    options: { drivers: { email: options.mailer }, server: { disableStudio: true } },
  });
  return {
    fetch: (request) => app.fetch(request),
    createSchema: () => app.ensureSystemSchema(),
    close: () => connection.close(),
  };
}
