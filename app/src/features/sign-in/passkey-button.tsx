import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { signIn, useAppDispatch, useAttempt, useCall } from '../../api';
import { useStrings } from '../../i18n';
import { usePorts, type PasskeyMishap } from '../../ports';
import { Button, Divider, FailureNotice, Notice } from '../../ui';
import { strings } from './strings';

export function PasskeyButton(): ReactNode {
  const t = useStrings(strings);
  const { passkeys } = usePorts();
  const call = useCall();
  const dispatch = useAppDispatch();
  const [mishap, setMishap] = useState<PasskeyMishap>();

  const signingIn = useAttempt<void, void>(async () => {
    setMishap(undefined);
    const credential = await passkeys.get(await call('startPasskeySignIn', {}));
    if (typeof credential === 'string') return setMishap(credential);
    await dispatch(signIn((backend, request) => backend.call('verifyPasskey', { ...request, credential })));
  });

  if (!passkeys.isSupported()) return null;
  return (
    <>
      <Button
        look="secondary"
        icon={KeyRound}
        label={t.enterWithPasskey}
        busy={signingIn.isPending}
        onPress={() => signingIn.run()}
      />
      {mishap &&
        (mishap === 'dismissed' ? <Notice message={t.noPasskey} /> : <Notice tone="red" message={t.passkeyFailed} />)}
      <FailureNotice failure={signingIn.failure} />
      <Divider />
    </>
  );
}
