import { translations } from '@iol/domain';
import { Alert, Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useLocation } from 'react-router';
import { useSession } from '../api';
import { useCommonStrings, useStrings } from '../i18n';

const strings = translations({
  es: { title: 'No se ha podido mostrar esta página', hint: 'Lo que ya estaba guardado no se ha perdido.' },
  pt: { title: 'Não foi possível mostrar esta página', hint: 'O que já estava guardado não se perdeu.' },
});

/** Trying again reloads, because a page left open through an upgrade may not understand the new server. */
export function Recoverable({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings(strings);
  const { monitor } = useSession();
  const apology = (
    <Alert color="red" title={t.title}>
      <Text mb="sm">{t.hint}</Text>
      <Button onClick={() => location.reload()}>{useCommonStrings().tryAgain}</Button>
    </Alert>
  );
  return (
    <ErrorBoundary
      fallback={apology}
      onError={(error) => monitor.report(error, 'crash')}
      resetKeys={[useLocation().pathname]}
    >
      {children}
    </ErrorBoundary>
  );
}
