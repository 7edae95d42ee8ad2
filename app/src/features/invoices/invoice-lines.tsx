import type { Invoice } from '@iol/contract';
import { formatDecimal, formatMoney, formatRate, invoiceWords, permissions } from '@iol/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAllowed } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { Button, ListCard, space, SplitRow, TARGET, Text, Touchable, useAppNavigation, useColours } from '../../ui';
import { strings } from './strings';

type Line = Invoice['lines'][number];

function NoteLink({ note: { id, number, isVoid } }: { note: Line['deliveryNotes'][number] }): ReactNode {
  const label = useStrings(invoiceWords).deliveryNote(number, isVoid);
  const navigation = useAppNavigation();
  const { brand } = useColours();
  if (!useIsAllowed(permissions.implants)) return <Text variant="caption">{label}</Text>;
  return (
    <Touchable onPress={() => navigation.push('DeliveryNote', { id })} style={styles.link}>
      <Text variant="label" colour="brand">
        {label}
      </Text>
      <ChevronRight size={16} color={brand} />
    </Touchable>
  );
}

function LineRow({ line, currency }: { line: Line; currency: string }): ReactNode {
  const words = useStrings(invoiceWords);
  const language = useLanguage();
  const price = `${formatDecimal(line.qty, language)} × ${formatMoney(line.unitPrice, currency, language)}`;
  return (
    <View style={styles.line}>
      <Text selectable>{line.description}</Text>
      <SplitRow end={line.amount ? <Text variant="strong">{formatMoney(line.amount, currency, language)}</Text> : null}>
        <Text variant="caption">{`${price} · ${words.tax} ${formatRate(line.taxRate, language)}`}</Text>
      </SplitRow>
      {line.deliveryNotes.map((note) => (
        <NoteLink key={note.id} note={note} />
      ))}
    </View>
  );
}

// A hospital's monthly invoice has hundreds of lines, too many to draw as the screen opens.
const LINES_AT_A_TIME = 50;

export function InvoiceLines({ invoice: { lines, currency } }: { invoice: Invoice }): ReactNode {
  const t = useStrings(strings);
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  return (
    <ListCard>
      {lines.slice(0, shown).map((line, position) => (
        <LineRow key={position} line={line} currency={currency} />
      ))}
      {lines.length > shown && (
        <Button
          look="plain"
          label={t.moreLines(lines.length - shown)}
          onPress={() => setShown(shown + LINES_AT_A_TIME)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.hair, paddingHorizontal: space.l, paddingVertical: space.m },
  link: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
