import { signInRoutes } from '@iol/contract';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { signIn, useAppDispatch, useAttempt, useSession, useWrite } from '../../api';
import { useStrings, useWords } from '../../i18n';
import {
  Button,
  Card,
  FailureNotice,
  IconTile,
  LanguageSwitch,
  Notice,
  Screen,
  Text,
  TextField,
  useHasLargeText,
} from '../../ui';
import { PasskeyButton } from './passkey-button';
import { strings } from './strings';
import { useSoleField } from './use-sole-field';

const fields = signInRoutes.verifyCode.input.shape;

function Frame({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  const t = useStrings(strings);
  const hasLargeText = useHasLargeText();
  return (
    <Screen isRoot title={t.title} actions={<LanguageSwitch />} footer={footer}>
      <Card brand gap="s">
        <IconTile icon={Eye} />
        <Text variant="title" colour="onBrandCard">
          {useWords().appName}
        </Text>
        {!hasLargeText && <Text colour="onBrandCard">{t.tagline}</Text>}
      </Card>
      {children}
    </Screen>
  );
}

function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }): ReactNode {
  const t = useStrings(strings);
  const wasRefused = useSession((session) => session.wasRefused);
  const form = useSoleField(fields.email, email);
  const sendCode = useWrite('sendCode');
  const send = form.submit(async (typed) => (await sendCode.run({ email: typed })).ok && onSent(typed));

  return (
    <Frame footer={<Button label={t.sendCode} busy={sendCode.isPending} onPress={send} />}>
      <PasskeyButton />
      <TextField label={t.email} hint={t.emailHint} kind="email" onSubmit={send} {...form.field} />
      <FailureNotice failure={sendCode.failure ?? (wasRefused ? { code: 'unauthenticated' } : undefined)} />
    </Frame>
  );
}

function CodeStep({ email, onStartOver }: { email: string; onStartOver(): void }): ReactNode {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const form = useSoleField(fields.code);
  const verify = useAttempt((code: string) =>
    dispatch(signIn((backend, request) => backend.call('verifyCode', { ...request, email, code }))),
  );
  const enter = form.submit(verify.run);

  return (
    <Frame footer={<Button label={t.enter} busy={verify.isPending} onPress={enter} />}>
      <Notice message={t.codeSent(email)} />
      <TextField label={t.code} kind="oneTimeCode" autoFocus onSubmit={enter} {...form.field} />
      <FailureNotice failure={verify.failure} />
      <Button look="plain" label={t.startOver} onPress={onStartOver} />
    </Frame>
  );
}

export function SignInScreen(): ReactNode {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  return isSent ? (
    <CodeStep email={email} onStartOver={() => setStep({ email, isSent: false })} />
  ) : (
    <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
  );
}
