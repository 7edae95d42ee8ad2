import { day as dayShape } from '@iol/contract';
import { useState, type ReactNode } from 'react';
import { newId, useClient, useIsOnline, useMe, useToday } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import {
  AttemptButton,
  Button,
  LeaveGuard,
  Notice,
  Screen,
  Spinner,
  useAppNavigation,
  useForm,
  type ScreenProps,
} from '../../ui';
import { useDraftToEdit, useSendOrKeep } from '../outbox';
import { strings } from './strings';
import { SurgeryFields } from './surgery-fields';
import { detailsOf, surgeryForm, valuesOf } from './surgery-form';
import { useLastRoom } from './use-last-room';
import { useSurgeons } from './use-surgeries';

// The eye has no default: it must be a decision.
const nextPatient = { patientRef: '', eye: undefined, notes: '' };

type Props = ScreenProps<'NewSurgery'> & { lastRoom: ReturnType<typeof useLastRoom> };

function NewSurgeryForm({ lastRoom, ...params }: Props): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const me = useMe();
  const { timeZone, role } = useClient();
  const surgeons = useSurgeons();
  const draft = useDraftToEdit('surgery', params.draftId);
  const blank = {
    ...nextPatient,
    day: dayShape.catch(useToday()).parse(params.day),
    time: '09:00',
    room: lastRoom.room,
    surgeonId: params.surgeonId ?? (role === 'surgeon' ? me.id : null),
  };
  const form = useForm(surgeryForm, draft ? valuesOf(draft.input, timeZone) : blank);
  const create = useSendOrKeep();
  const [id, setId] = useState(() => draft?.id ?? newId());
  const [lastSaved, setLastSaved] = useState<string>();

  const save = (addAnother: boolean): (() => unknown) =>
    form.submit(async (values) => {
      const surgeonName = surgeons.find((surgeon) => surgeon.id === values.surgeonId)?.fullName ?? null;
      const input = detailsOf(values, timeZone);
      if (!(await create.run({ kind: 'surgery', id, edition: newId(), input, surgeonName })).ok) return;
      void lastRoom.remember(values.room);
      if (addAnother) {
        setId(newId());
        form.reset({ ...values, ...nextPatient });
        setLastSaved(values.patientRef);
      } else if (draft) navigation.popTo('Surgery', { id });
      else if (params.then === 'scan') navigation.popTo('ScanImplant', { surgeryId: id });
      else
        navigation.popTo('Surgeries', {
          day: values.day,
          surgeonId: params.surgeonId && (values.surgeonId ?? undefined),
        });
    });

  const footer = (
    <AttemptButton label={isOnline ? common.save : t.saveForLater} attempt={create} onPress={save(false)} />
  );
  return (
    <Screen
      title={draft ? t.editSurgery : t.newSurgery}
      pinned={lastSaved && <Notice tone="green" message={t.saved(lastSaved)} />}
      footer={footer}
      lesserActions={!params.then && !draft && <Button look="plain" label={t.saveAndAdd} onPress={save(true)} />}
    >
      <SurgeryFields form={form} surgeons={surgeons} />
      <LeaveGuard when={form.isDirty} />
    </Screen>
  );
}

export function NewSurgeryScreen(params: ScreenProps<'NewSurgery'>): ReactNode {
  const lastRoom = useLastRoom();
  return lastRoom.room === undefined ? <Spinner /> : <NewSurgeryForm {...params} lastRoom={lastRoom} />;
}
