import { countAdjustmentShape } from '@iol/contract';
import { detailDifference, nameDifference, type CountDifference } from '@iol/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useCommonStrings, useLanguage, useStrings } from '../../i18n';
import { Button, Checkbox, Sheet, Text, TextField, useForm } from '../../ui';
import { strings } from './strings';

const shape = z.object({ isBooked: z.boolean(), comment: countAdjustmentShape.shape.comment.or(z.literal('')) });
export type Decision = z.infer<typeof shape>;

/** Booked, under the comment that covers all those with none of their own. */
export const usualDecision: Decision = { isBooked: true, comment: '' };

interface Props {
  difference: CountDifference;
  decision: Decision;
  onDecide(decision: Decision): void;
  onClose(): void;
}

export function DecisionSheet({ difference, decision, onDecide, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const form = useForm(shape, decision);
  const footer = <Button label={useCommonStrings().done} onPress={form.submit(onDecide)} />;
  return (
    <Sheet title={nameDifference(difference, language)} onClose={onClose} footer={footer}>
      <Text>{detailDifference(difference, language)}</Text>
      <Checkbox label={t.adjustOnClosing} {...form.field('isBooked')} />
      {form.values.isBooked && (
        <TextField label={t.ownComment} hint={t.commentHint} kind="paragraph" {...form.field('comment')} />
      )}
    </Sheet>
  );
}
