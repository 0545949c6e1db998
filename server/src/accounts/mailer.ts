import { createTransport } from 'nodemailer';

import { type CodeMail, writeCodeMail } from './codeMail';

export type Mailer = (mail: CodeMail) => Promise<void>;

// Someone is waiting on the sign-in screen; the defaults are minutes.
const TIMEOUT_MS = 5000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  });
  return async (mail) => {
    await transport.sendMail({
      from,
      to: mail.to,
      headers: { 'Content-Language': mail.locale },
      ...writeCodeMail(mail),
    });
  };
}
