import type { StandIn, StandInContext } from '../stand-in';

interface Mail {
  to: string;
  subject: string;
  text?: string;
  html?: string;
}

export interface SmtpStandIn extends StandIn {
  sent: Mail[];
  /** Auth's own mail (confirmation, password reset) joins the shop's here. */
  deliver: (mail: Mail) => void;
}

export function startSmtp(_context: StandInContext): SmtpStandIn {
  const sent: Mail[] = [];
  return { settings: {}, sent, deliver: (mail) => void sent.push(mail) };
}
