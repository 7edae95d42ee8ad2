import type { Readable } from 'node:stream';
import type { Reporter } from '@iol/contract';
import type { Logger } from 'pino';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface FileStore {
  /** Stores the bytes for good, and gives the key that reads them. */
  save(bytes: Uint8Array): Promise<string>;
  open(key: string): Promise<Readable>;
}

export interface Clock {
  now(): Date;
}

export interface Monitor {
  report(error: unknown, reporter?: Reporter): void;
}

export interface Ports {
  mail: Mailer;
  files: FileStore;
  clock: Clock;
  log: Logger;
  monitor: Monitor;
}
