import { reportRoutes, type Input } from '@iol/contract';
import type { ReactNode } from 'react';
import { useClient, useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { Checkbox, TextField, useForm } from '../../ui';
import { WriteSheet } from '../mishaps';
import { mishapStrings } from './mishap-strings';
import { strings } from './strings';

const shape = reportRoutes.reportImplant.input.pick({ reason: true, restock: true });

interface Props {
  scans: Omit<Input<'reportImplant'>, 'reason'>;
  subject: { title: string; label: string };
  /** The lens leaves this clinic's shelf, so it can be replaced. */
  mayRestock: boolean;
  onReported(): void;
  onClose(): void;
}

export function ReportSheet({ scans, subject, mayRestock, onReported, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(mishapStrings);
  const write = useWrite('reportImplant');
  const form = useForm(shape, { reason: '', restock: useClient().autoRestock && mayRestock });
  return (
    <WriteSheet
      title={says.reportTitle}
      subject={subject}
      result={says.reportResult}
      attempt={write}
      onSubmit={form.submit(async (given) => (await write.run({ ...scans, ...given })).ok && onReported())}
      onClose={onClose}
    >
      <TextField
        label={says.reportReason}
        hint={says.reportHint}
        kind="paragraph"
        autoFocus
        {...form.field('reason')}
      />
      {mayRestock && <Checkbox label={t.restock} {...form.field('restock')} />}
    </WriteSheet>
  );
}
