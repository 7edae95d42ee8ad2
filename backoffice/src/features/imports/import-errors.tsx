import type { Failure } from '@iol/contract';
import { MAX_IMPORT_ERRORS } from '@iol/domain';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { DataTable, FailureAlert, rowsAtHand } from '../../ui';
import { strings } from './strings';

export function ImportErrors({ failure: { code, errors = [] } }: { failure: Failure }): ReactNode {
  const t = useStrings(strings);
  const message = errors.length < MAX_IMPORT_ERRORS ? t.fixIt : `${t.firstErrors} ${t.fixIt}`;
  return (
    <>
      <FailureAlert failure={{ code, errors: [{ message }] }} />
      <DataTable
        read={rowsAtHand(errors)}
        columns={[
          { title: t.row, cell: ({ row }) => row ?? '—' },
          { title: t.column, cell: ({ column }) => column ?? '—' },
          { title: t.problem, cell: (error) => error.message },
        ]}
      />
    </>
  );
}
