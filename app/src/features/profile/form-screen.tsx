import type { ReactNode } from 'react';
import type { Attempt } from '../../api';
import { useCommonStrings } from '../../i18n';
import { AttemptButton, LeaveGuard, Screen, useAppNavigation, type Form } from '../../ui';

interface Props<Valid> {
  title: string;
  form: Pick<Form<unknown, Valid>, 'submit' | 'isDirty'>;
  save: Attempt<NoInfer<Valid>, unknown>;
  children: ReactNode;
}

/** A form that goes back to the profile once it is saved. */
export function FormScreen<Valid>({ title, form, save, children }: Props<Valid>): ReactNode {
  const navigation = useAppNavigation();
  const submit = form.submit(async (values) => (await save.run(values)).ok && navigation.popTo('Profile'));
  const footer = <AttemptButton label={useCommonStrings().save} attempt={save} onPress={submit} />;
  return (
    <Screen title={title} footer={footer}>
      {children}
      <LeaveGuard when={form.isDirty} />
    </Screen>
  );
}
