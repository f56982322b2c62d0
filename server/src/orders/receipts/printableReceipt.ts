import type { ReceiptRow } from '@quadside/core/orders';
import { Html, html } from '../../platform/html';
import type { ReceiptContent } from './receiptContent';

// Printers omit background colours, so the page has none.
const PRINT_STYLES = new Html(`<style>
  body { max-width: 560px; margin: 40px auto; padding: 0 24px; color: #111827; font: 15px/1.5 Inter, Arial, sans-serif; }
  header { color: #2e1477; font-size: 18px; font-weight: 800; }
  h1 { margin: 0; font-size: 26px; }
  table { width: 100%; margin-top: 16px; padding-top: 12px; border-top: 1px solid #c9cbd8; }
  th { padding: 4px 16px 4px 0; font-weight: 400; text-align: left; vertical-align: top; white-space: nowrap; }
  td { font-weight: 600; text-align: right; overflow-wrap: anywhere; }
  .total > * { font-size: 18px; font-weight: 700; }
  footer { margin-top: 32px; color: #5b6779; font-size: 13px; }
</style>`);

function renderRow({ label, value, isTotal }: ReceiptRow): Html {
  return html`<tr class="${isTotal && 'total'}">
    <th scope="row">${label}</th>
    <td>${value}</td>
  </tr>`;
}

export function renderPrintableReceipt(content: ReceiptContent, contactEmail: string): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${content.subject}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        <header>Quadside</header>
        <h1>${content.heading}</h1>
        ${content.paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
        ${content.tables.map(
          (rows) =>
            html`<table>
              ${rows.map(renderRow)}
            </table>`,
        )}
        <footer>Questions about this receipt? Write to ${contactEmail}.</footer>
      </body>
    </html>`.markup;
}
