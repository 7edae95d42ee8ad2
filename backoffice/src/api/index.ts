export { SessionProvider, useSession, type Ports } from './session';
export { useAttempt, useDocument, usePages, useRead, useWrite, type Read } from './use-calls';
