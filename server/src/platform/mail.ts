import { randomUUID } from 'node:crypto';
import nodemailer from 'nodemailer';
import { encode, wrap } from 'nodemailer/lib/base64';
import { z } from 'zod';
import type { Database } from './database';
import {
  type EmailContent,
  emailContentSchema,
  renderEmailHtml,
  renderEmailText,
} from './emailTemplate';
import { defineJob, enqueueJobs } from './jobs';
import type { Settings } from './settings';

const SMTP_TIMEOUT_MS = 30_000;

const emailSchema = z.object({ id: z.uuid(), to: z.string(), content: emailContentSchema });

type Email = z.infer<typeof emailSchema>;

// Emails share the job workers with refunds and payouts, which a mail backlog must not delay.
export const sendEmailJob = defineJob('send_email', emailSchema, { priority: 1 });

/** Each email's job retries with exponential back-off while the SMTP server is down. */
export function enqueueEmails(db: Database, emails: Omit<Email, 'id'>[]): Promise<void> {
  const payloads = emails.map((email) => ({ id: randomUUID(), ...email }));
  return enqueueJobs(db, sendEmailJob, payloads);
}

export function enqueueEmail(db: Database, to: string, content: EmailContent): Promise<void> {
  return enqueueEmails(db, [{ to, content }]);
}

/** nodemailer would encode each part through a stream pipeline, at a third of an email's CPU time. */
function encodePart(contentType: string, text: string): { raw: string } {
  const headers = `Content-Type: ${contentType}; charset=utf-8\r\nContent-Transfer-Encoding: base64`;
  return { raw: `${headers}\r\n\r\n${wrap(encode(text.replace(/\r?\n/g, '\r\n')))}` };
}

export function createMailer(settings: Settings) {
  const smtpUrl = new URL(settings.smtpUrl);
  smtpUrl.searchParams.set('pool', 'true');
  smtpUrl.searchParams.set('connectionTimeout', String(SMTP_TIMEOUT_MS));
  smtpUrl.searchParams.set('socketTimeout', String(SMTP_TIMEOUT_MS));
  const transport = nodemailer.createTransport(smtpUrl.href);
  const senderDomain = settings.mailFrom.split('@')[1];

  async function sendEmail({ id, to, content }: Email): Promise<void> {
    await transport.sendMail({
      // A retry reuses the Message-ID, so mail clients discard a duplicate delivery.
      messageId: `<${id}@${senderDomain}>`,
      from: { name: 'Quadside', address: settings.mailFrom },
      to: { name: '', address: to },
      replyTo: settings.contactEmail,
      subject: content.subject,
      text: encodePart('text/plain', renderEmailText(content, settings.contactEmail)),
      html: encodePart('text/html', renderEmailHtml(content, settings.contactEmail)),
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
