import { randomUUID } from 'node:crypto';
import type { SendMailOptions } from 'nodemailer';
import { Piscina } from 'piscina';
import { z } from 'zod';
import { SMTP_WORKER_PATH } from '../bundledPaths';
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
const SMTP_CONNECTION_COUNT = 5;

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

/** Composing and sending an email costs as much CPU as a request, so it runs on its own thread. */
export function createMailer(settings: Settings) {
  const smtpUrl = new URL(settings.smtpUrl);
  smtpUrl.searchParams.set('pool', 'true');
  smtpUrl.searchParams.set('connectionTimeout', String(SMTP_TIMEOUT_MS));
  smtpUrl.searchParams.set('socketTimeout', String(SMTP_TIMEOUT_MS));
  const thread = new Piscina<SendMailOptions, void>({
    filename: SMTP_WORKER_PATH,
    workerData: { smtpUrl: smtpUrl.href },
    maxThreads: 1,
    recordTiming: false,
    concurrentTasksPerWorker: SMTP_CONNECTION_COUNT,
    // Waiting on atomics would block the thread, which has open SMTP connections to serve.
    atomics: 'disabled',
  });
  const senderDomain = settings.mailFrom.split('@')[1];

  async function sendEmail({ id, to, content }: Email): Promise<void> {
    await thread.run({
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

  return { sendEmail, close: () => thread.destroy() };
}
