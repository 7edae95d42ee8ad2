import { describeProduct, nameUnit, type Optics, type Unit } from '@iol/domain';
import type { ReactNode } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { ListCard, ListRow } from '../list';
import { Notice } from '../notice';
import { useExpiryText } from '../use-label-text';
import { strings } from './strings';

type Box = Pick<Unit, 'id' | 'serial' | 'lot' | 'expiry'> & { product: Optics };

interface Props<Item> {
  candidates: Item[];
  onPick(unit: NoInfer<Item>): unknown;
}

/** For a code that fits several boxes: the user says which one is in their hand. */
export function CandidateList<Item extends Box>({ candidates, onPick }: Props<Item>): ReactNode {
  const language = useLanguage();
  const expiryText = useExpiryText();
  return (
    <>
      <Notice message={useStrings(strings).pickHint} />
      <ListCard>
        {candidates.map((unit) => (
          <ListRow
            key={unit.id}
            title={nameUnit(unit, language)}
            subtitle={`${describeProduct(unit.product)}\n${expiryText(unit)}`}
            onPress={() => onPick(unit)}
          />
        ))}
      </ListCard>
    </>
  );
}
