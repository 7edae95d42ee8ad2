import { reportRoutes, type Input } from '@iol/contract';
import { useState, type ReactNode } from 'react';
import { useClient, useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { Checkbox, TextField, useForm } from '../../ui';
import { WriteSheet } from '../mishaps';
import { mishapStrings } from './mishap-strings';
import { ReportedInjector } from './reported-injector';
import { strings } from './strings';

const shape = reportRoutes.reportImplant.input.pick({ reason: true, restock: true });

interface Props {
  scans: Omit<Input<'reportImplant'>, 'reason'>;
  subject: { title: string; label: string };
  /** The lens leaves this clinic's shelf, so it can be replaced. */
  mayRestock: boolean;
  lacksInjector: boolean;
  onReported(): void;
  onClose(): void;
}

export function ReportSheet({ scans, subject, mayRestock, lacksInjector, onReported, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(mishapStrings);
  const write = useWrite('reportImplant');
  const form = useForm(shape, { reason: '', restock: useClient().autoRestock && mayRestock });
  const [injector, setInjector] = useState(scans.injector);
  return (
    <WriteSheet
      title={says.reportTitle}
      subject={subject}
      result={says.reportResult}
      attempt={write}
      onSubmit={form.submit(async (given) => (await write.run({ ...scans, ...given, injector })).ok && onReported())}
      onClose={onClose}
    >
      <TextField
        label={says.reportReason}
        hint={says.reportHint}
        kind="paragraph"
        autoFocus
        {...form.field('reason')}
      />
      {lacksInjector && <ReportedInjector value={injector} onChange={setInjector} />}
      {mayRestock && <Checkbox label={t.restock} {...form.field('restock')} />}
    </WriteSheet>
  );
}
