import { signInWords } from '@iol/domain';
import { Alert, Button } from '@mantine/core';
import { browserSupportsWebAuthn, startAuthentication } from '@simplewebauthn/browser';
import type { ReactNode } from 'react';
import { useAttempt, useSession } from '../../api';
import { useStrings } from '../../i18n';
import { FailureAlert } from '../../ui';

export function PasskeyButton(): ReactNode {
  const t = useStrings(signInWords);
  const { backend, signIn } = useSession();
  const signingIn = useAttempt<void, { hadPasskey: boolean }>(async () => {
    const optionsJSON = await backend.call('startPasskeySignIn', {});
    const credential = await startAuthentication({ optionsJSON }).catch(() => null);
    if (credential) await signIn((request) => backend.call('verifyPasskey', { ...request, credential }));
    return { hadPasskey: credential !== null };
  });

  if (!browserSupportsWebAuthn()) return null;
  return (
    <>
      <Button variant="light" loading={signingIn.isPending} onClick={() => signingIn.run()}>
        {t.enterWithPasskey}
      </Button>
      {signingIn.value?.hadPasskey === false && <Alert>{t.passkeyFailed}</Alert>}
      <FailureAlert failure={signingIn.failure} />
    </>
  );
}
