import { pino, type DestinationStream, type Logger } from 'pino';

export function jsonLog(level: string, destination?: DestinationStream): Logger {
  // PostgreSQL's errors quote the failing row in `detail`, so only these fields are kept.
  const err = ({ name, message, stack, code }: Error & { code?: string }): object => ({ name, message, stack, code });
  return pino({ level, serializers: { err } }, destination);
}
