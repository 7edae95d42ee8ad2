import { signInRoutes } from '@iol/contract';
import { signInWords } from '@iol/domain';
import { Button, Center, Group, Paper, Stack, Text, TextInput, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useAttempt, useSession, useWrite } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { FailureAlert, LanguageSwitch, useForm } from '../../ui';
import { PasskeyButton } from '../passkeys';

function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }): ReactNode {
  const t = useStrings(signInWords);
  const form = useForm(signInRoutes.sendCode.input, { email });
  const sendCode = useWrite('sendCode');
  return (
    <form noValidate onSubmit={form.onSubmit((input) => sendCode.run(input, () => onSent(input.email)))}>
      <Stack>
        <TextInput
          type="email"
          autoComplete="email"
          label={t.email}
          description={t.emailHint}
          {...form.getInputProps('email')}
        />
        <FailureAlert failure={sendCode.failure} />
        <Button type="submit" loading={sendCode.isPending}>
          {t.sendCode}
        </Button>
        <PasskeyButton />
      </Stack>
    </form>
  );
}

function CodeStep({ email, onStartOver }: { email: string; onStartOver(): void }): ReactNode {
  const t = useStrings(signInWords);
  const { backend, signIn } = useSession();
  const form = useForm(signInRoutes.verifyCode.input, { email, code: '' });
  const verify = useAttempt((code: string) =>
    signIn((request) => backend.call('verifyCode', { ...request, email, code })),
  );
  return (
    <form noValidate onSubmit={form.onSubmit(({ code }) => verify.run(code))}>
      <Stack>
        <TextInput
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          label={t.code}
          description={t.codeSent(email)}
          {...form.getInputProps('code')}
        />
        <FailureAlert failure={verify.failure} />
        <Button type="submit" loading={verify.isPending}>
          {t.enter}
        </Button>
        <Button variant="subtle" onClick={onStartOver}>
          {t.startOver}
        </Button>
      </Stack>
    </form>
  );
}

export function SignInPage(): ReactNode {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  const [{ appName }, { title }] = [useWords(), useCommonStrings()];
  useDocumentTitle(`${title} · ${appName}`);
  return (
    <Center component="main" mih="100vh" p="md" bg="var(--page)">
      <Paper withBorder radius="lg" p="xl" w={440}>
        <Group justify="space-between" mb="lg">
          <div>
            <Title order={1} size="h3">
              {appName}
            </Title>
            <Text c="dimmed">{title}</Text>
          </div>
          <LanguageSwitch />
        </Group>
        {isSent ? (
          <CodeStep email={email} onStartOver={() => setStep({ email, isSent: false })} />
        ) : (
          <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
        )}
      </Paper>
    </Center>
  );
}
