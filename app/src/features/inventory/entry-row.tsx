import type { StockEntry } from '@iol/contract';
import { describeProduct, nameUnit } from '@iol/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage, useStrings } from '../../i18n';
import { space, Text, Touchable, useExpiryText } from '../../ui';
import { MarkedLine, UnitBadges } from './marks';
import { strings } from './strings';

interface Props {
  entry: StockEntry;
  /** Outside the tree, a row must say what the unit is and where. */
  standalone?: boolean;
  onOpen(unitId: string): void;
}

export function EntryRow({ entry, standalone, onOpen }: Props): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const expiryText = useExpiryText();
  return (
    <Touchable onPress={() => onOpen(entry.id)} style={styles.row}>
      <MarkedLine badges={<UnitBadges unit={entry} />}>
        <Text variant="strong">{entry.serial ?? nameUnit(entry, language)}</Text>
        {entry.serial === null && <Text variant="label">{t.units(entry.qty)}</Text>}
        {standalone && <Text>{describeProduct(entry.product)}</Text>}
        <Text variant="caption">{expiryText(entry)}</Text>
        {standalone && <Text variant="caption">{entry.warehouseName}</Text>}
      </MarkedLine>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.l, paddingVertical: space.s },
});
