import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MINUTE_MS, SERVER_TIME_HEADER } from '@quadside/core/common';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  LogController,
} from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';
import { createNotFoundError, createRateLimitError } from '../platform/errors';
import { parseInput, toApiError } from './errorMapping';

const MAX_BODY_BYTES = 256 * 1024;
const DEFAULT_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };
const OMITTED_RATE_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

function sendError(reply: FastifyReply, error: unknown): FastifyReply {
  const apiError = toApiError(error, reply.log.child({ route: reply.request.routeOptions.url }));
  return reply.code(apiError.status).type('application/json').send(apiError.toBody());
}

/** Creates the Fastify instance with its plugins and error handling, and without routes. */
export async function createHttpServer({
  settings,
  logger,
  clock,
}: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = logger;
  const app = Fastify({
    loggerInstance,
    // URLs contain sign-in codes and search text, so they are not logged.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: () => loggerInstance,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: (error, _request, reply) => sendError(reply, error),
  });

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => ({
    value: parseInput(schema, input),
  }));
  // Parsing strips every property that the response schema does not declare.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiledSchema: z.ZodType | undefined;
    return (data) => {
      // Compiling takes memory, so it waits for the route's first response.
      compiledSchema ??= z.compile(schema);
      return JSON.stringify(compiledSchema.parse(data));
    };
  });
  app.setErrorHandler((error, _request, reply) => sendError(reply, error));
  app.setNotFoundHandler((_request, reply) => sendError(reply, createNotFoundError('page')));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS).header(SERVER_TIME_HEADER, clock.now().getTime());
    done();
  });

  if (settings.webOrigins.length > 0) {
    await app.register(cors, {
      origin: settings.webOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER],
      maxAge: 7200,
    });
  }
  await app.register(rateLimit, {
    global: false,
    timeWindow: MINUTE_MS,
    addHeadersOnExceeding: OMITTED_RATE_HEADERS,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: createRateLimitError,
  });
  await app.register(formbody);
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Quadside API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
