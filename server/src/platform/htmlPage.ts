import type { FastifyReply } from 'fastify';
import { Html, html } from './html';

const PAGE_STYLES = new Html(`<style>
  :root { color-scheme: light dark; --page: #f7f7fc; --card: #fff; --text: #111827; --muted: #5b6779; --line: #e3e4ee; --link: #2e1477; --button: #2e1477; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0f0c1b; --card: #1c1830; --text: #f3f2fa; --muted: #aaa7c2; --line: #322c4d; --link: #c4b2ff; --button: #6b3fdb; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif; }
  header { background: linear-gradient(135deg, #2e1477, #5326b8); color: #fff; border-radius: 0 0 28px 28px; }
  header div { max-width: 600px; margin: auto; padding: 32px 24px 24px; }
  h1 { margin: 0; font-size: 26px; font-weight: 800; line-height: 1.2; }
  h2 { font-size: 17px; margin: 24px 0 4px; }
  main { max-width: 568px; width: calc(100% - 32px); margin: 16px auto; padding: 8px 20px 20px; background: var(--card); border-radius: 20px; overflow-wrap: anywhere; }
  a { color: var(--link); }
  small { color: var(--muted); }
  label { display: block; margin-top: 16px; font-weight: 600; }
  input, select, button { width: 100%; min-height: 48px; margin-top: 8px; padding: 10px 16px; border: 1px solid var(--line); border-radius: 14px; font: inherit; }
  button { margin-top: 16px; border: 0; background: var(--button); color: #fff; font-weight: 700; cursor: pointer; }
  button.option { margin-top: 8px; border: 1px solid var(--line); background: none; color: inherit; text-align: left; }
  button.option small { display: block; font-weight: 400; }
</style>`);

// Cross-Origin-Opener-Policy is omitted, because it would detach the sign-in pop-up from its opener.
const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
};

export interface PageContent {
  title: string;
  body: Html;
  /** The name shown above the title. */
  siteName?: string;
}

export function renderPage({ title, body, siteName = 'Quadside' }: PageContent): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · ${siteName}</title>
        ${PAGE_STYLES}
      </head>
      <body>
        <header>
          <div>
            ${siteName}
            <h1>${title}</h1>
          </div>
        </header>
        <main>${body}</main>
      </body>
    </html>`.markup;
}

export function sendPage(reply: FastifyReply, content: PageContent): FastifyReply {
  return reply.headers(PAGE_HEADERS).send(renderPage(content));
}
