import type { ReactNode } from 'react';
import { useCommonStrings, useStrings } from '../../i18n';
import { Button, Card, Fill, Loaded, Row, Scanner, Screen, SurgeryHeadingText, Text } from '../../ui';
import { useSurgery } from '../surgeries';
import { ConfirmFooter } from './confirm-footer';
import { RefusalFooter } from './refusal-footer';
import { acceptedLens, stepOf } from './scan-flow';
import { ScanResults } from './scan-results';
import { strings } from './strings';
import { useScanFlow } from './use-scan-flow';

export function ScanSteps({ surgeryId, onChangeSurgery }: { surgeryId: string; onChangeSurgery(): void }): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const surgery = useSurgery(surgeryId);
  const controls = useScanFlow(surgeryId);
  const { flow } = controls;
  const step = stepOf(flow);
  const lens = acceptedLens(flow);
  const steps = lens?.product.preloaded ? 1 : 2;

  // The patient and eye on top are the ones that the verdict was given for.
  const heading = (
    <Loaded read={surgery}>
      {(listed) => (
        <Card>
          <Row gap="s">
            <Fill>
              <SurgeryHeadingText surgery={flow.lens?.check.surgery ?? listed} />
            </Fill>
            <Button look="plain" label={common.change} onPress={onChangeSurgery} />
          </Row>
        </Card>
      )}
    </Loaded>
  );
  return (
    <Screen
      title={t.title}
      actions={<Text variant="caption">{t.step(lens ? steps : 1, steps)}</Text>}
      pinned={heading}
      footer={step === 'refused' ? <RefusalFooter {...controls} /> : <ConfirmFooter {...controls} />}
    >
      <ScanResults {...controls} />
      {surgery.data && (
        <Scanner
          prompt={lens ? t.promptInjector : t.promptLens}
          hidden={step === 'refused' || step === 'confirm'}
          onScan={controls.check}
        />
      )}
    </Screen>
  );
}
