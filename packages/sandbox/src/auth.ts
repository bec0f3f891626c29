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

/** Supabase's own TypeScript Auth server. */
export function openAuth(options: AuthOptions): Auth {
  const connection = createPostgresConnection({
    url: options.databaseUrl,
    postgresOptions: { max: 4, onnotice: () => undefined },
  });
  const app = new App({
    connection,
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
