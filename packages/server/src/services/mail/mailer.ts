// The SMTP client. Call it from a job, so that an outage only delays the mail.

import type { Config } from '../../config/config';
import { requireSetting } from '../../config/requireSetting';
import { renderMailHtml, renderMailText, type MailBody } from './mailTemplate';

const SMTP_TIMEOUT_MS = 20_000;

export interface Mail extends MailBody {
  to: string;
  replyTo?: string;
  subject: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export function isMailConfigured(config: Config): boolean {
  return Boolean(config.SMTP_URL && config.MAIL_FROM);
}

// An address object is never parsed as a list of recipients.
function toAddress(address: string) {
  return { name: '', address };
}

export async function sendMail(config: Config, mail: Mail): Promise<void> {
  const { default: nodemailer } = await import('nodemailer');
  const transport = nodemailer.createTransport({
    url: requireSetting(config, 'SMTP_URL'),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: requireSetting(config, 'MAIL_FROM'),
    to: toAddress(mail.to),
    replyTo: mail.replyTo && toAddress(mail.replyTo),
    subject: mail.subject,
    text: renderMailText(mail),
    html: renderMailHtml(mail),
    attachments: mail.attachments,
  });
}
