import { z } from 'zod';

import { defineVendor, VendorError } from '../vendor';

export interface Letter {
  subject: string;
  text: string;
  html?: string;
}

interface Mail extends Letter {
  /** Becomes the Message-ID, by which mail programs fold a mail that was sent twice into one. */
  id: string;
  to: string;
  replyTo: string | null;
}

const settingsSchema = z.object({
  /** `smtps://user:password@host:465` */
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SMTP_FROM: z.string().includes('@'),
});

const DEADLINE_MS = 10_000;

/** SMTP's 5xx is final, but only for this mail when it answers the recipient or the content. */
function toVendorError(cause: unknown): VendorError {
  const { responseCode, command, code } = cause as { responseCode?: number; command?: string; code?: string };
  const isRefused = responseCode
    ? responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA')
    : code === 'EENVELOPE';
  return new VendorError(`The mail server answered ${responseCode ?? code}`, isRefused ? 422 : null, '', {
    cause,
  });
}

function connect({ SMTP_URL, SMTP_FROM }: z.infer<typeof settingsSchema>) {
  const domain = /@([\w.-]+)/.exec(SMTP_FROM)?.[1] ?? 'localhost';
  // Loaded here, since most API instances never send a mail.
  const transport = import('nodemailer').then(({ default: nodemailer }) =>
    nodemailer.createTransport({
      url: SMTP_URL,
      connectionTimeout: DEADLINE_MS,
      greetingTimeout: DEADLINE_MS,
      socketTimeout: DEADLINE_MS,
    }),
  );
  // As an object an address is never split into several.
  const mailbox = (address: string) => ({ name: '', address });

  return {
    async send({ id, to, replyTo, ...letter }: Mail): Promise<void> {
      const envelope = { from: SMTP_FROM, to: mailbox(to), replyTo: replyTo ? mailbox(replyTo) : undefined };
      try {
        await (await transport).sendMail({ ...letter, ...envelope, messageId: `<${id}@${domain}>` });
      } catch (cause) {
        throw toVendorError(cause);
      }
    },
    async verify(): Promise<void> {
      await (await transport).verify();
    },
  };
}

export const smtp = defineVendor({
  name: 'SMTP',
  settings: settingsSchema,
  connect,
  probe: (client) => client.verify(),
});
