import { pino, type DestinationStream, type Level, type Logger } from 'pino';

/** A failed query carries its parameters, so only these parts of an error are logged. */
function describeError(error: unknown): Record<string, unknown> {
  const { name, message, code, stack } = (error ?? {}) as NodeJS.ErrnoException;
  return { name, message, code, stack };
}

export const createLogger = (
  level: Level = 'info',
  destination?: DestinationStream,
): Logger => pino({ level, serializers: { err: describeError } }, destination);
