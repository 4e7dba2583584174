import { pino, type DestinationStream, type Logger } from 'pino';
import { getErrorCode, ProviderError } from './errors';

/** Omits the message of a library's error, because pg, knex and nodemailer quote their inputs in it. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name === 'Error' || error.name === 'error' ? error.constructor.name : error.name,
    code: getErrorCode(error),
    message: error instanceof ProviderError ? error.message : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates a logger of JSON lines. Pass an error as the `err` property, and always with a message argument. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
