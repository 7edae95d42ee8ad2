import { isUnreachable } from '@iol/contract';
import { describeProduct, type Product } from '@iol/domain';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Bar, FailureNotice, ListCard, ListRow, Notice, Text, VerdictCard, VerdictPart } from '../../ui';
import { ScannedOptics } from './scanned-optics';
import { strings } from './strings';
import { useGlimpseText } from './use-glimpse-text';
import type { OfflineVerdict } from './use-offline-check';
import type { ScanFlowControls } from './use-scan-flow';

function WaitingBox({ seen, name, planned }: { seen: OfflineVerdict; name: string; planned?: Product }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const { title, label } = useGlimpseText()(seen);
  const { product, reason } = seen;
  if (!reason) {
    return (
      <ListCard>
        <ListRow
          title={title ?? name}
          subtitle={planned ? `${label}\n${t.planned}: ${describeProduct(planned)}` : label}
        />
      </ListCard>
    );
  }
  const labelText = <Text variant="caption">{label}</Text>;
  return (
    <VerdictCard colour="red" headlines={[words.reason[reason]]}>
      {product ? (
        <ScannedOptics optics={product} against={reason === 'lens_differs' ? planned : null}>
          {labelText}
        </ScannedOptics>
      ) : (
        <VerdictPart>{labelText}</VerdictPart>
      )}
    </VerdictCard>
  );
}

/** Scans with no word from the server. They are red or plain, never green. */
export function QueuedScan({ flow, offline }: ScanFlowControls): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const { productKind } = useWords();
  const { lens, injector } = offline.verdictsOf(flow);
  const refusal = flow.failure && !isUnreachable(flow.failure) ? flow.failure : undefined;
  return (
    <>
      {flow.isInDoubt && <Notice tone="amber" message={t.inDoubt} />}
      {!flow.isInDoubt && !refusal && (
        <Bar>
          <Notice tone="amber" icon={WifiOff} message={common.connectionNeeded} />
        </Bar>
      )}
      <FailureNotice failure={refusal} />
      {lens && <WaitingBox seen={lens} name={productKind.lens} planned={offline.planned} />}
      {injector && <WaitingBox seen={injector} name={productKind.injector} />}
      {!flow.isInDoubt && <Text variant="caption">{t.queuedHint}</Text>}
    </>
  );
}
