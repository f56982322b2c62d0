import { randomUUID } from 'node:crypto';
import nodemailer from 'nodemailer';
import { z } from 'zod';
import type { Database } from './database';
import {
  type EmailContent,
  emailContentSchema,
  renderEmailHtml,
  renderEmailText,
} from './emailTemplate';
import { defineJob, enqueueJob } from './jobs';
import type { Settings } from './settings';

const SMTP_TIMEOUT_MS = 30_000;

const emailSchema = z.object({ id: z.uuid(), to: z.string(), content: emailContentSchema });

// Emails share the job workers with refunds and payouts, which a mail backlog must not delay.
export const sendEmailJob = defineJob('send_email', emailSchema, { priority: 1 });

/** Enqueues an email. The job retries with exponential back-off while the SMTP server is down. */
export function enqueueEmail(db: Database, to: string, content: EmailContent): Promise<void> {
  return enqueueJob(db, sendEmailJob, { id: randomUUID(), to, content });
}

export function createMailer(settings: Settings) {
  const smtpUrl = new URL(settings.smtpUrl);
  smtpUrl.searchParams.set('pool', 'true');
  smtpUrl.searchParams.set('connectionTimeout', String(SMTP_TIMEOUT_MS));
  smtpUrl.searchParams.set('socketTimeout', String(SMTP_TIMEOUT_MS));
  const transport = nodemailer.createTransport(smtpUrl.href);
  const senderDomain = settings.mailFrom.split('@')[1];

  async function sendEmail({ id, to, content }: z.infer<typeof emailSchema>): Promise<void> {
    await transport.sendMail({
      // A retry reuses the Message-ID, so mail clients discard a duplicate delivery.
      messageId: `<${id}@${senderDomain}>`,
      from: { name: 'Quadside', address: settings.mailFrom },
      to: { name: '', address: to },
      replyTo: settings.contactEmail,
      subject: content.subject,
      // Encoding is native for base64, and several times faster than for quoted-printable.
      textEncoding: 'base64',
      text: renderEmailText(content, settings.contactEmail),
      html: renderEmailHtml(content, settings.contactEmail),
      headers: content.unsubscribeUrl
        ? {
            'List-Unsubscribe': `<${content.unsubscribeUrl}>`,
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }
        : {},
    });
  }

  return { sendEmail, close: () => transport.close() };
}
