import { countAdjustmentShape } from '@iol/contract';
import type { CountDifference } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import {
  Button,
  FailureNotice,
  Notice,
  Sheet,
  Text,
  TextField,
  useAppNavigation,
  useForm,
  type ScreenProps,
} from '../../ui';
import { strings } from './strings';

const shape = countAdjustmentShape.pick({ comment: true });

type Props = ScreenProps<'ReviewCount'> & {
  /** An empty comment stands for the shared one. */
  booked: (CountDifference & { comment: string })[];
  disabled: boolean;
};

export function CloseButton({ clientId, id, booked: latest, disabled }: Props): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const close = useWrite('closeCount');
  const form = useForm(shape, { comment: '' });
  // Fixed when the sheet opens: a difference that turns up behind it was never seen.
  const [booked, setBooked] = useState<Props['booked']>();
  const button = <Button label={t.close} disabled={disabled} onPress={() => setBooked(latest)} />;
  if (!booked) return button;

  const send = async (shared: string): Promise<void> => {
    const adjustments = [...new Set(booked.map(({ comment }) => comment))].map((comment) => ({
      comment: comment || shared,
      lines: booked.filter((line) => line.comment === comment).map(({ key, qty }) => ({ key, qty })),
    }));
    if ((await close.run({ id, adjustments })).ok) navigation.popTo('Count', { clientId, id });
  };
  const uncommented = booked.filter(({ comment }) => !comment).length;
  const confirm = uncommented > 0 ? form.submit(({ comment }) => send(comment)) : () => send('');

  return (
    <>
      {button}
      <Sheet
        title={t.close}
        onClose={() => setBooked(undefined)}
        footer={<Button label={t.confirmClose} busy={close.isPending} onPress={confirm} />}
      >
        <Text>{t.closeMessage(booked.reduce((sum, { qty }) => sum + qty, 0))}</Text>
        {booked.some(({ status }) => status === 'reserved') && <Notice tone="amber" message={t.losesHold} />}
        {uncommented > 0 && (
          <TextField
            label={t.sharedComment(uncommented)}
            hint={t.commentHint}
            kind="paragraph"
            {...form.field('comment')}
          />
        )}
        <FailureNotice failure={close.failure} />
      </Sheet>
    </>
  );
}
