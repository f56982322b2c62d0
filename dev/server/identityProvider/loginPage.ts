import { html } from '@quadside/server/platform/html';
import { renderPage } from '@quadside/server/platform/htmlPage';
import type { TestLogin } from './testLogins';

const SITE_NAME = 'Development sign-on';

export function renderLoginPage(logins: Record<string, TestLogin>): string {
  const buttons = Object.entries(logins).map(
    ([subject, { label, description, claims }]) =>
      html`<button class="option" name="subject" value="${subject}">
        ${label}
        <small>${claims.email}</small>
        <small>${description}</small>
      </button>`,
  );
  return renderPage({
    siteName: SITE_NAME,
    title: 'Who is signing in?',
    body: html`<form method="post">${buttons}</form>`,
  });
}

export function renderNoticePage(title: string, message: string): string {
  return renderPage({ siteName: SITE_NAME, title, body: html`<p>${message}</p>` });
}
