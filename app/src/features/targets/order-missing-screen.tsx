import { MAX_MISSING_LINES } from '@iol/contract';
import { countUnits, describeProduct, formatDay, missingOf, unitWords } from '@iol/domain';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState, type ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { AttemptButton, Detail, EmptyState, ListRow, Loaded, LongList, Notice, Screen, Text } from '../../ui';
import { strings } from './strings';

export function OrderMissingScreen(): ReactNode {
  const t = useStrings(strings);
  const { units } = useStrings(unitWords);
  const read = useRead('listPowerLevels', {});
  const write = useWrite('orderMissing');
  const [outcome, setOutcome] = useState<string>();

  const lines = (read.data?.items ?? [])
    .flatMap(({ productId, ...level }) =>
      productId && missingOf(level) > 0 ? { productId, qty: missingOf(level), name: describeProduct(level) } : [],
    )
    .slice(0, MAX_MISSING_LINES);

  async function order(): Promise<void> {
    const result = await write.run({ lines: lines.map(({ productId, qty }) => ({ productId, qty })) });
    if (result.ok) setOutcome(result.value.units > 0 ? t.ordered(result.value.units) : t.alreadyOrdered);
  }

  const footer = lines.length > 0 && (
    <AttemptButton label={t.order(units(countUnits(lines)))} attempt={write} onPress={order} />
  );
  return (
    <Screen fixed title={t.orderMissing} read={read} footer={footer}>
      {outcome ? <Notice tone="green" message={outcome} /> : null}
      <Loaded read={read}>
        {({ address, deliveryDate }) =>
          lines.length === 0 ? (
            <EmptyState icon={PackageCheck} title={t.nothingMissing} hint={t.allowsFor} />
          ) : (
            <>
              {address ? (
                <Detail label={t.delivery(formatDay(deliveryDate))} value={`${address.line1}, ${address.city}`} />
              ) : (
                <Notice tone="amber" message={t.noAddress} />
              )}
              <LongList joined items={lines} rowHeight={57} read={read}>
                {({ name, qty }) => <ListRow title={name} trailing={<Text>{units(qty)}</Text>} />}
              </LongList>
              <Text variant="caption">{t.allowsFor}</Text>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
