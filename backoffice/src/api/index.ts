export { SessionProvider, useSession } from './session';
export { useAttempt, useDocument, usePages, useRead, useWrite, type Attempt, type Read } from './use-calls';
