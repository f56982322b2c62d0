import { type Html, html } from '@quadside/server/platform/html';
import { sendPage } from '@quadside/server/platform/htmlPage';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Processor } from './processor';
import { CARD_BEHAVIORS } from './records';
import { TEST_CARDS } from './testCards';

const SITE_NAME = 'Local processor';
const NOTICE = html`<p><small>This is a development processor. No real money moves.</small></p>`;

const cardFormSchema = z.object({ behavior: z.enum(CARD_BEHAVIORS) });

const CARD_FORM = html`<form method="post">
  <h2>Choose a test card</h2>
  ${CARD_BEHAVIORS.map((behavior) => {
    const { brand, last4, description } = TEST_CARDS[behavior];
    return html`<button class="option" name="behavior" value="${behavior}">
      ${brand} ending ${last4} <small>${description}</small>
    </button>`;
  })}
</form>`;

const PAYOUT_FORM = html`<form method="post">
  <h2>Test bank account ending 6789</h2>
  <p>A real processor asks for your identity and your bank details here.</p>
  <button>Use this account</button>
</form>`;

interface SetupPage {
  path: string;
  title: string;
  form: Html;
  submitForm(userId: string, body: unknown): Promise<unknown>;
}

function sendExpiredPage(reply: FastifyReply) {
  return sendPage(reply.code(404), {
    siteName: SITE_NAME,
    title: 'This link has expired',
    body: html`<p>Close this page and start again from Quadside.</p>`,
  });
}

/** Registers the pages that `createCardSetupLink` and `createPayoutSetupLink` lead to. */
export function registerSetupPages(app: FastifyInstance, processor: Processor): void {
  const { setupSessionByToken } = processor;

  function registerPage({ path, title, form, submitForm }: SetupPage) {
    type Route = { Params: { token: string } };

    app.get<Route>(path, (request, reply) => {
      const session = setupSessionByToken.get(request.params.token);
      if (!session) return sendExpiredPage(reply);
      const body = html`${form} ${NOTICE} <a href="${session.returnUrl}">Back to Quadside</a>`;
      return sendPage(reply, { siteName: SITE_NAME, title, body });
    });

    app.post<Route>(path, async (request, reply) => {
      const session = setupSessionByToken.get(request.params.token);
      if (!session) return sendExpiredPage(reply);
      await submitForm(session.userId, request.body);
      return reply.redirect(session.returnUrl, 303);
    });
  }

  registerPage({
    path: '/cards/:token',
    title: 'Add a card',
    form: CARD_FORM,
    submitForm: (userId, body) => processor.addCard(userId, cardFormSchema.parse(body).behavior),
  });
  registerPage({
    path: '/payouts/:token',
    title: 'Set up payouts',
    form: PAYOUT_FORM,
    submitForm: (userId) => processor.enablePayouts(userId),
  });
  app.get('/', (_request, reply) =>
    sendPage(reply, {
      siteName: SITE_NAME,
      title: 'Test cards',
      body: html`${Object.values(TEST_CARDS).map(
          ({ brand, last4, description }) =>
            html`<h2>${brand} ending ${last4}</h2>
              ${description}`,
        )}
        <p>Add one in the app, under Me or at checkout.</p>
        ${NOTICE}`,
    }),
  );
}
