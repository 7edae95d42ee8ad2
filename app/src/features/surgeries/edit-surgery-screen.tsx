import type { Surgery } from '@iol/contract';
import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useClient, useWrite } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import {
  Button,
  FailureNotice,
  LeaveGuard,
  LoadedScreen,
  Screen,
  useAppNavigation,
  useForm,
  type ScreenProps,
} from '../../ui';
import { ChangedMeanwhile, EditConsequences } from './edit-notices';
import { strings } from './strings';
import { SurgeryFields } from './surgery-fields';
import { detailsOf, surgeryForm, valuesOf } from './surgery-form';
import { useSurgeons, useSurgery } from './use-surgeries';

function EditSurgeryForm({ surgery }: { surgery: Surgery }): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const navigation = useAppNavigation();
  const { timeZone } = useClient();
  const { id, version } = surgery;
  const saved = valuesOf(surgery, timeZone);
  const form = useForm(surgeryForm, saved);
  const update = useWrite('updateSurgery');
  const [seen, setSeen] = useState(surgery);

  // A colleague's changes enter the fields that this user has left alone, so saving does not undo them.
  const merged = useRef(saved);
  const merge = useEffectEvent(() => {
    const untouched = surgeryForm.keyof().options.filter((name) => form.values[name] === merged.current[name]);
    form.set(Object.fromEntries(untouched.map((name) => [name, saved[name]])));
    merged.current = saved;
  });
  useLayoutEffect(() => merge(), [version]);

  const save = form.submit(async (values) => {
    if ((await update.run({ ...detailsOf(values, timeZone), id, version: seen.version })).ok)
      navigation.popTo('Surgery', { id });
  });

  function acknowledge(): void {
    setSeen(surgery);
    update.reset();
  }

  const footer = (
    <>
      <FailureNotice failure={update.failure} />
      <EditConsequences surgery={surgery} values={{ ...saved, ...form.values }} />
      <Button label={common.save} busy={update.isPending} onPress={save} />
    </>
  );
  return (
    <Screen title={t.editSurgery} footer={footer}>
      <SurgeryFields form={form} surgeons={useSurgeons()} />
      {seen.version !== version && !update.isPending && (
        <ChangedMeanwhile before={seen} now={surgery} onClose={acknowledge} />
      )}
      <LeaveGuard when={form.isDirty} />
    </Screen>
  );
}

export function EditSurgeryScreen({ id }: ScreenProps<'EditSurgery'>): ReactNode {
  return (
    <LoadedScreen read={useSurgery(id)} title={useStrings(strings).editSurgery}>
      {(surgery) => <EditSurgeryForm surgery={surgery} />}
    </LoadedScreen>
  );
}
