import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits the message, because database and SMTP errors quote user data in it. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    frames: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
  };
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ base: undefined, serializers: { error: serializeError } }, destination);
}
