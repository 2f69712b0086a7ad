import nodemailer from 'nodemailer';

import { ApiError } from './errors';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** Short enough for the failure to reach the app before its own 15 s timeout. */
const SMTP_TIMEOUT_MS = 6000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ from, ...mail });
      } catch (cause) {
        throw new ApiError(503, 'mailUnavailable', 'The SMTP server did not accept the mail', {
          cause,
        });
      }
    },
  };
}
