import { ApiError, type Backend, type Monitor, type SessionRequest, type Tokens } from '@iol/contract';
import { languageOf, type Language } from '@iol/domain';
import { useLocalStorage } from '@mantine/hooks';
import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useMemo, type ReactNode } from 'react';

export interface Ports {
  backend: Backend;
  monitor: Monitor;
}

interface Session extends Ports {
  isSignedIn: boolean;
  language: Language;
  chooseLanguage(language: Language): void;
  /** `prove` is the call that trades a code or a passkey for tokens. */
  signIn(prove: (request: SessionRequest) => Promise<Tokens>): Promise<void>;
  /** Call it once the server has ended the session. */
  forget(): void;
}

const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('Pages run inside SessionProvider');
  return session;
}

export function SessionProvider({ backend, monitor, children }: Ports & { children: ReactNode }): ReactNode {
  const [userId, setUserId] = useLocalStorage({
    key: 'backoffice.user',
    defaultValue: '',
    getInitialValueInEffect: false,
  });
  const [language, setLanguage] = useLocalStorage({
    key: 'backoffice.language',
    defaultValue: languageOf(navigator.language),
    getInitialValueInEffect: false,
  });

  // A cache for each user, so that nothing read for one is shown to the next.
  const queries = useMemo(() => {
    if (userId) backend.resumeSession(userId);
    monitor.identify({ userId: userId || undefined });
    function onError(error: unknown): void {
      if (!(error instanceof ApiError)) monitor.report(error, 'handled');
      else if (error.code === 'unauthenticated') setUserId('');
    }
    const once = { retry: false, networkMode: 'always' } as const;
    return new QueryClient({
      queryCache: new QueryCache({ onError }),
      mutationCache: new MutationCache({ onError }),
      defaultOptions: { queries: { ...once, refetchOnReconnect: true }, mutations: once },
    });
  }, [backend, monitor, userId, setUserId]);

  const session: Session = {
    backend,
    monitor,
    isSignedIn: Boolean(userId),
    language,
    chooseLanguage: setLanguage,
    async signIn(prove) {
      await backend.startSession(await prove({ language, cookie: backend.cookie }));
      const me = await backend.call('getMe', {});
      setLanguage(me.locale ?? language);
      setUserId(me.id);
    },
    forget() {
      void backend.forgetSession();
      setUserId('');
    },
  };
  return (
    <SessionContext value={session}>
      <QueryClientProvider key={userId} client={queries}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
