import { INDEPENDENCE_DISCLAIMER } from '@quadside/core/legal';
import { z } from 'zod';
import { html } from './html';

const rowSchema = z.object({
  label: z.string(),
  value: z.string(),
  isTotal: z.boolean().optional(),
});

/** The plain-text content of an email. Both MIME parts are rendered from it. */
export const emailContentSchema = z.object({
  subject: z.string(),
  heading: z.string(),
  paragraphs: z.array(z.string()),
  /** Groups of label and value rows, such as the lines of a receipt. */
  tables: z.array(z.array(rowSchema)).optional(),
  unsubscribeUrl: z.string().optional(),
});

export type EmailContent = z.infer<typeof emailContentSchema>;
type EmailRow = z.infer<typeof rowSchema>;

function buildFooter(contactEmail: string): string {
  return `${INDEPENDENCE_DISCLAIMER} Questions? Write to ${contactEmail}.`;
}

export function renderEmailText(content: EmailContent, contactEmail: string): string {
  const { heading, paragraphs, tables = [], unsubscribeUrl } = content;
  const blocks = [
    heading,
    ...paragraphs,
    ...tables.map((rows) => rows.map((row) => `${row.label}: ${row.value}`).join('\n')),
    buildFooter(contactEmail),
  ];
  if (unsubscribeUrl) blocks.push(`Unsubscribe: ${unsubscribeUrl}`);
  return blocks.join('\n\n');
}

function renderRow({ label, value, isTotal }: EmailRow) {
  return html`<tr style="${isTotal ? 'font-size:18px;font-weight:700' : ''}">
    <td style="padding:6px 12px 6px 0;vertical-align:top">${label}</td>
    <td style="padding:6px 0;text-align:right;font-weight:600">${value}</td>
  </tr>`;
}

function renderTable(rows: EmailRow[]) {
  return html`<table
    style="width:100%;margin-top:12px;padding-top:12px;border-top:1px solid #e3e4ee"
  >
    ${rows.map(renderRow)}
  </table>`;
}

export function renderEmailHtml(content: EmailContent, contactEmail: string): string {
  const { heading, paragraphs, tables = [], unsubscribeUrl } = content;
  return html`<!doctype html>
    <html lang="en">
      <body
        style="margin:0;padding:16px;background:#f7f7fc;color:#111827;font:15px/1.5 Inter,Arial,sans-serif"
      >
        <div style="max-width:520px;margin:auto">
          <div style="padding:24px;background:#2e1477;color:#fff;border-radius:20px 20px 0 0">
            Quadside
            <h1 style="margin:0;font-size:22px">${heading}</h1>
          </div>
          <div style="padding:12px 24px 24px;background:#fff;border-radius:0 0 20px 20px">
            ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)} ${tables.map(renderTable)}
          </div>
          <p style="padding:0 24px;color:#5b6779;font-size:13px">
            ${buildFooter(contactEmail)}
            ${unsubscribeUrl && html`<a href="${unsubscribeUrl}">Unsubscribe</a>`}
          </p>
        </div>
      </body>
    </html>`.markup;
}
