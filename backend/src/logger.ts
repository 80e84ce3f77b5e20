import { pino, type DestinationStream, type Logger } from 'pino';

// A PostgreSQL error quotes the refused row in `detail`, and pg attaches its `client`, password included.
const REDACTED_PATHS = ['err.detail', 'err.client'];

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, redact: REDACTED_PATHS }, destination);
}
