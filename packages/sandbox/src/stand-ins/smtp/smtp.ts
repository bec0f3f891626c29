import { setTimeout as sleep } from 'node:timers/promises';
import { buffer } from 'node:stream/consumers';

import { brand } from '@bookstore/domain/brand';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { listen, LOOPBACK } from '../../net/listen';
import type { StandIn, StandInContext } from '../stand-in';

const USER = 'bookstore';
const PASSWORD = 'sandbox-smtp-password';
const MOST_KEPT = 500;

interface Mail {
  to: string;
  subject: string;
  replyTo?: string;
  text?: string;
  html?: string;
}

export interface SmtpStandIn extends StandIn {
  /** The latest mail since the start, oldest first. */
  sent: (Mail & { at: Date })[];
  /** Auth's own mail (confirmation, password reset) joins the shop's here. */
  deliver: (mail: Mail) => void;
}

const smtpError = (responseCode: number, message: string): Error =>
  Object.assign(new Error(message), { responseCode });

/** Catches all mail. It knows no mailbox under `.invalid`. */
export async function startSmtp(context: StandInContext): Promise<SmtpStandIn> {
  const sent: SmtpStandIn['sent'] = [];
  function deliver(mail: Mail): void {
    if (sent.push({ ...mail, at: new Date() }) > MOST_KEPT) sent.shift();
  }

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, done) {
      const fault = context.fault();
      if (fault?.kind === 'slow') void sleep(fault.delayMs, undefined, { ref: false }).then(() => done());
      else done(fault && smtpError(421, 'Service not available'));
    },
    onAuth({ username, password }, _session, done) {
      if (username === USER && password === PASSWORD) done(null, { user: USER });
      else done(smtpError(535, 'Authentication failed'));
    },
    onRcptTo({ address }, _session, done) {
      done(address.endsWith('.invalid') ? smtpError(550, 'No such mailbox') : null);
    },
    onData(stream, { envelope }, done) {
      const receive = async (): Promise<void> => {
        const { subject = '', replyTo, text, html } = await PostalMime.parse(await buffer(stream));
        for (const { address } of envelope.rcptTo) {
          deliver({ to: address, subject, replyTo: replyTo?.[0]?.address, text, html });
        }
      };
      receive().then(() => done(), done);
    },
  });
  // A client that is killed mid-mail resets its connection, and with no listener that would end the process.
  server.on('error', () => undefined);
  const port = await listen(server.server);

  return {
    settings: {
      SMTP_URL: `smtp://${USER}:${PASSWORD}@${LOOPBACK}:${port}`,
      SMTP_FROM: `${brand.name} <${brand.contact.email}>`,
    },
    sent,
    deliver,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
