import { createTransport } from 'nodemailer';
import { SECOND_MS } from './clock.js';
import type { Config } from './config.js';

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from: config.MAIL_FROM, ...mail });
    },
  };
}
