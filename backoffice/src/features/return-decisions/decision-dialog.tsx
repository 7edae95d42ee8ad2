import { returnDecisionRoutes, type LineToDecide } from '@iol/contract';
import { countUnits, statusWhenKept, unitWords, type ReturnDecision } from '@iol/domain';
import { Text, Textarea } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { FormDialog, useForm } from '../../ui';
import { strings } from './strings';

interface Props {
  id: string;
  outcome: ReturnDecision;
  lines: LineToDecide[];
  onClose(): void;
}

export function DecisionDialog({ id, outcome, lines, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const lineIds = lines.map((line) => line.id);
  const form = useForm(returnDecisionRoutes.decideReturn.input, { id, outcome, lineIds, comment: '' });
  const decide = useWrite('decideReturn');

  function fateOf({ reason, saleable }: LineToDecide): keyof typeof t.fate {
    if (outcome === 'rejected') return statusWhenKept(reason);
    return saleable ? 'saleable' : 'unsaleable';
  }

  return (
    <FormDialog
      title={`${t.decideLine[outcome]} ${useStrings(unitWords).units(countUnits(lines))}`}
      submitLabel={t.decideLine[outcome]}
      danger={outcome === 'rejected'}
      attempt={decide}
      onSubmit={form.onSubmit((input) => decide.run(input, onClose))}
      onClose={onClose}
    >
      {[...new Set(lines.map(fateOf))].map((fate) => (
        <Text key={fate}>{t.fate[fate](countUnits(lines.filter((line) => fateOf(line) === fate)))}</Text>
      ))}
      <Textarea
        data-autofocus
        rows={3}
        label={t.comment}
        description={t.commentHint}
        {...form.getInputProps('comment')}
      />
    </FormDialog>
  );
}
