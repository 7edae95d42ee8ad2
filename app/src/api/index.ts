export { useAttempt, type Attempt, type AttemptState } from './use-attempt';
export { useCachedAnswers, useFetchAhead } from './use-cached';
export { useDocument } from './use-document';
export { useFreshProfile } from './use-fresh-profile';
export { useProfileWrite } from './use-profile-write';
export { useCall, usePages, useRead, type Read, type PagedRead } from './use-read';
export {
  ActingFor,
  useAppDispatch,
  useClient,
  useClientId,
  useIsAllowed,
  useIsOnline,
  useMe,
  useSession,
  useToday,
} from './use-session';
export { useUnsent, useUnsentCount, useUnsentCountAt, type UnsentShelf } from './use-unsent';
export { useWrite } from './use-write';
export { chooseClient, chooseLanguage, readAgain, signIn, signOut } from './session-actions';
export { v4 as newId } from 'uuid';
