export { SessionProvider, useSession, type Ports } from './session';
export { useAttempt, useCounts, useDocument, usePages, useRead, useWrite, type Read } from './use-calls';
