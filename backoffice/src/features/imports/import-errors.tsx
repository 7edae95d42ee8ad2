import type { Failure } from '@iol/contract';
import { MAX_IMPORT_ERRORS } from '@iol/domain';
import { Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { FailureAlert } from '../../ui';
import { strings } from './strings';

export function ImportErrors({ failure: { code, errors = [] } }: { failure: Failure }): ReactNode {
  const t = useStrings(strings);
  const message = errors.length < MAX_IMPORT_ERRORS ? t.fixIt : `${t.firstErrors} ${t.fixIt}`;
  const body = errors.map((error) => [error.row ?? '—', error.column ?? '—', error.message]);
  return (
    <>
      <FailureAlert failure={{ code, errors: [{ message }] }} />
      <Table tabularNums data={{ head: [t.row, t.column, t.problem], body }} />
    </>
  );
}
