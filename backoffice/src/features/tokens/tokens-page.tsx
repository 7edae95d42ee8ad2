import { tokenRoutes } from '@iol/contract';
import { Alert, Badge, Button, Code, CopyButton, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { ActionButton, DataTable, DialogButton, formatMoment, FormDialog, Page, useForm } from '../../ui';
import { strings } from './strings';

function NewTokenDialog({ onCreated, onClose }: { onCreated(token: string): void; onClose(): void }): ReactNode {
  const t = useStrings(strings);
  const form = useForm(tokenRoutes.createToken.input, { name: '' });
  const create = useWrite('createToken');
  const submit = form.onSubmit((input) =>
    create.run(input, ({ token }) => {
      onCreated(token);
      onClose();
    }),
  );
  return (
    <FormDialog title={t.create} attempt={create} onSubmit={submit} onClose={onClose}>
      <TextInput data-autofocus label={t.name} {...form.getInputProps('name')} />
    </FormDialog>
  );
}

function NewToken({ token }: { token: string }): ReactNode {
  const t = useStrings(strings);
  return (
    <Alert title={t.shownOnce}>
      <Code block mb="xs" style={{ whiteSpace: 'normal', wordBreak: 'break-all' }}>
        {token}
      </Code>
      <CopyButton value={token}>
        {({ copied, copy }) => (
          <Button size="xs" onClick={copy}>
            {copied ? t.copied : t.copy}
          </Button>
        )}
      </CopyButton>
    </Alert>
  );
}

export function TokensPage(): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const [token, setToken] = useState<string>();
  return (
    <Page
      title={t.title}
      description={t.description}
      actions={
        <DialogButton main label={t.create}>
          {(close) => <NewTokenDialog onCreated={setToken} onClose={close} />}
        </DialogButton>
      }
    >
      {token && <NewToken token={token} />}
      <DataTable
        read={useRead('listTokens', {})}
        empty={t.empty}
        columns={[
          { title: t.name, cell: ({ name }) => name },
          { title: t.createdAt, cell: ({ createdAt }) => formatMoment(createdAt) },
          {
            title: common.status,
            cell: ({ revokedAt }) => (
              <Badge color={revokedAt ? 'gray' : 'green'}>{revokedAt ? t.revoked : t.active}</Badge>
            ),
          },
        ]}
        actions={({ id, name, revokedAt }) =>
          !revokedAt && (
            <ActionButton
              danger
              label={t.revoke}
              route="revokeToken"
              input={{ id }}
              consequence={t.revokeConsequence(name)}
            />
          )
        }
      />
    </Page>
  );
}
