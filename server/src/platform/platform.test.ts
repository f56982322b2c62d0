import { DrizzleQueryError } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { html } from './html';
import { createLogger } from './logger';
import { assertReturnUrlAllowed } from './returnUrl';
import { parseSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/quadside',
  PUBLIC_URL: 'https://api.example.com/',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
  CONTACT_EMAIL: 'help@example.com',
  MEDIA_DIRECTORY: 'media',
};

describe('parseSettings', () => {
  it.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
    expect(() => parseSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name}: expected`);
  });

  it('describes the expected value of an invalid setting', () => {
    expect(() => parseSettings({ ...ENVIRONMENT, PORT: 'http' })).toThrow(
      'PORT: expected a port from 1 to 65535',
    );
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(parseSettings(ENVIRONMENT).publicUrl).toBe('https://api.example.com');
  });
});

describe('assertReturnUrlAllowed', () => {
  const settings = parseSettings({ ...ENVIRONMENT, WEB_ORIGINS: 'https://app.example.com' });

  it.each(['quadside://sign-in', 'https://app.example.com/done'])('accepts %s', (returnUrl) => {
    expect(() => assertReturnUrlAllowed(settings, returnUrl)).not.toThrow();
  });

  it.each(['https://app.example.com.example.org/', 'other://sign-in', 'not a URL'])(
    'rejects %s',
    (returnUrl) => {
      expect(() => assertReturnUrlAllowed(settings, returnUrl)).toThrow("doesn't lead back");
    },
  );
});

it('omits query parameters from a logged query error', () => {
  const lines = [];
  const error = new DrizzleQueryError(
    'insert into messages',
    ['private text'],
    new Error('deadlock detected'),
  );
  createLogger('error', { write: (line) => lines.push(line) }).error(
    { err: error },
    'Unhandled error',
  );
  expect(lines[0]).toContain('deadlock detected');
  expect(lines[0]).not.toContain('private text');
});

it('escapes interpolated text and keeps nested markup', () => {
  expect(html`<p>${html`<b>${'<i>"x"'}</b>`}</p>`.markup).toBe(
    '<p><b>&lt;i&gt;&quot;x&quot;</b></p>',
  );
});
