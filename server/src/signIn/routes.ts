import { signInEndpoints } from '@quadside/core/signIn';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { sendPage } from '../platform/htmlPage';
import type { Registry } from '../registry';
import { finishAttempt, startSignIn } from './attempts';
import { deleteExpiredSignIns } from './cleanup';
import { completeSignIn } from './completion';
import { confirmEmailCode, sendEmailCode } from './emailCodes';
import { EXPIRED_ATTEMPT_PAGE } from './refusals';
import { buildSamlMetadata } from './samlClient';

export function registerSignIn(registry: Registry, context: Context): void {
  const { settings } = context;

  async function redirectToApp(
    reply: FastifyReply,
    attemptId: string | undefined,
    response: URLSearchParams,
  ) {
    const returnLink = attemptId && (await finishAttempt(context, attemptId, response));
    return returnLink
      ? reply.redirect(returnLink, 303)
      : sendPage(reply.code(400), EXPIRED_ATTEMPT_PAGE);
  }

  registry.addRoute(signInEndpoints.startSignIn, async ({ body }) => ({
    authorizationUrl: await startSignIn(context, body),
  }));
  registry.addRawRoute(signInEndpoints.receiveOidcResponse, ({ query, request }, reply) =>
    redirectToApp(reply, query.state, new URL(request.url, settings.publicUrl).searchParams),
  );
  registry.addRawRoute(signInEndpoints.receiveSamlResponse, ({ body }, reply) =>
    redirectToApp(reply, body.RelayState, new URLSearchParams({ SAMLResponse: body.SAMLResponse })),
  );
  registry.addRawRoute(signInEndpoints.getSamlMetadata, (_input, reply) =>
    reply.type('application/samlmetadata+xml').send(buildSamlMetadata(settings)),
  );
  registry.addRoute(signInEndpoints.completeSignIn, ({ body }) =>
    completeSignIn(context, body.code, body.codeVerifier),
  );
  registry.addRoute(signInEndpoints.sendEmailCode, ({ body }) =>
    sendEmailCode(context, body.ticket, body.email),
  );
  registry.addRoute(signInEndpoints.confirmEmailCode, async ({ body }) => ({
    token: await confirmEmailCode(context, body.ticket, body.code),
  }));

  registry.addSweep('delete_expired_sign_ins', () => deleteExpiredSignIns(context));
}
