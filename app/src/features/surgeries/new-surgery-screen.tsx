import { day as dayShape } from '@iol/contract';
import { instantAt } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useClient, useToday, useWrite } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import {
  Button,
  FailureNotice,
  LeaveGuard,
  Notice,
  Screen,
  useAppNavigation,
  useForm,
  type ScreenProps,
} from '../../ui';
import { strings } from './strings';
import { SurgeryFields, surgeryForm } from './surgery-fields';

// The eye has no default: it must be a decision.
const nextPatient = { patientRef: '', eye: undefined, notes: '' };

export function NewSurgeryScreen(params: ScreenProps<'NewSurgery'>): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const navigation = useAppNavigation();
  const { timeZone } = useClient();
  const form = useForm(surgeryForm, {
    ...nextPatient,
    day: dayShape.catch(useToday()).parse(params.day),
    time: '09:00',
    room: '',
  });
  const create = useWrite('createSurgery');
  const [lastSaved, setLastSaved] = useState<string>();

  const save = (addAnother: boolean): (() => unknown) =>
    form.submit(async ({ day, time, ...details }) => {
      const saved = await create.run({ ...details, startsAt: instantAt(day, time, timeZone).toISOString() });
      if (!saved.ok) return;
      if (addAnother) {
        form.reset({ ...details, ...nextPatient, day, time });
        setLastSaved(details.patientRef);
      } else if (params.then === 'scan') navigation.popTo('ScanImplant', { surgeryId: saved.value.id });
      else navigation.popTo('Surgeries', { day });
    });

  const footer = (
    <>
      <FailureNotice failure={create.failure} />
      {!params.then && <Button look="plain" label={t.saveAndAdd} onPress={save(true)} />}
      <Button label={common.save} busy={create.isPending} onPress={save(false)} />
    </>
  );
  return (
    <Screen title={t.newSurgery} footer={footer}>
      {lastSaved ? <Notice tone="green" message={t.saved(lastSaved)} /> : null}
      <SurgeryFields form={form} />
      <LeaveGuard when={form.isDirty} />
    </Screen>
  );
}
