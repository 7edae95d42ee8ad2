import { isUnreachable } from '@iol/contract';
import { describeProduct, opticalDifferences, type Product } from '@iol/domain';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import {
  Button,
  FailureNotice,
  ListCard,
  ListRow,
  Notice,
  Text,
  useAppNavigation,
  VerdictCard,
  VerdictPart,
} from '../../ui';
import { strings } from './strings';
import { useGlimpseText } from './use-glimpse-text';
import type { OfflineVerdict } from './use-offline-check';
import type { ScanFlowControls } from './use-scan-flow';
import { OpticsText, PlannedPart } from './verdict-cards';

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
  const wrong = product && planned && reason === 'lens_differs' ? opticalDifferences(product, planned) : [];
  return (
    <VerdictCard colour="red" headlines={[words.reason[reason]]}>
      <VerdictPart>
        {product && <OpticsText optics={product} wrong={wrong} />}
        <Text variant="caption">{label}</Text>
      </VerdictPart>
      {planned && wrong.length > 0 && <PlannedPart planned={planned} />}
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
      {!flow.isInDoubt && !refusal && <Notice tone="amber" icon={WifiOff} message={common.connectionNeeded} />}
      <FailureNotice failure={refusal} />
      {lens && <WaitingBox seen={lens} name={productKind.lens} planned={offline.planned} />}
      {injector && <WaitingBox seen={injector} name={productKind.injector} />}
      {!flow.isInDoubt && <Text variant="caption">{t.queuedHint}</Text>}
    </>
  );
}

/** `onGoOn` is given while saved data refuses the lens. */
export function QueuedFooter({ flow, recheck, restart, onGoOn }: ScanFlowControls & { onGoOn?(): void }): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const navigation = useAppNavigation();
  return onGoOn ? (
    <>
      <Button look="plain" label={t.goOn} onPress={onGoOn} />
      <Button label={t.scanAnother} onPress={restart} />
    </>
  ) : (
    <>
      <Button look="plain" label={common.tryAgain} busy={flow.isChecking} onPress={recheck} />
      <Button label={t.validateLater} onPress={() => navigation.popTo('Home')} />
    </>
  );
}
