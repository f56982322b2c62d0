import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

// DrizzleQueryError.message lists the query parameters and pg's `detail` holds row values.
// Both can contain tokens or message text, so only allow-listed properties are logged.
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, message: error.message, code, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
