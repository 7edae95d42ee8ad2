import type { WasteUsage } from '@iol/contract';
import { describeProduct, nameUnit, wasteReasonWords } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { ConfirmWrite, Detail } from '../../ui';
import { strings } from './strings';
import { UsageCard, useSignature } from './usage-card';

export function WasteCard({ waste }: { waste: WasteUsage }): ReactNode {
  const t = useStrings(strings);
  const [isVoiding, setVoiding] = useState(false);
  return (
    <UsageCard
      title={describeProduct(waste.product)}
      label={nameUnit(waste, useLanguage())}
      signature={useSignature()(waste.wastedAt, waste.recordedByName)}
      status={waste.voidedAt ? { label: t.status.void, tone: 'neutral' } : { label: t.waste, tone: 'amber' }}
      note={waste.note}
      correction={!waste.voidedAt && { label: t.voidWaste, onPress: () => setVoiding(true) }}
    >
      <Detail label={t.reason} value={useStrings(wasteReasonWords)[waste.reason]} />
      <Detail label={t.details} value={waste.reasonText} />
      {isVoiding && (
        <ConfirmWrite
          name="voidWaste"
          input={{ id: waste.id }}
          title={t.voidWasteTitle}
          message={t.voidWasteResult}
          confirmLabel={t.backToStock}
          onClose={() => setVoiding(false)}
        />
      )}
    </UsageCard>
  );
}
