import { describeProduct, type Unit } from '@iol/domain';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { ListCard, ListRow } from '../list';
import { Notice } from '../notice';
import { useLabelText } from '../use-label-text';
import { strings } from './strings';

/** For a code that fits several boxes: the user says which one is in their hand. */
export function CandidateList({ candidates, onPick }: { candidates: Unit[]; onPick(unit: Unit): unknown }): ReactNode {
  const labelText = useLabelText();
  return (
    <>
      <Notice message={useStrings(strings).pickHint} />
      <ListCard>
        {candidates.map((unit) => (
          <ListRow
            key={unit.id}
            title={labelText(unit)}
            subtitle={describeProduct(unit.product)}
            onPress={() => onPick(unit)}
          />
        ))}
      </ListCard>
    </>
  );
}
