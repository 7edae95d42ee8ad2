import type { PlanLine } from '@iol/contract';
import { dayIn, describeProduct, permissions, readinessOfLine, type Day } from '@iol/domain';
import Eye from 'lucide-react-native/icons/eye';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useClient, useIsAllowed } from '../../api';
import { useStrings, useWords } from '../../i18n';
import {
  Badge,
  Button,
  Card,
  Detail,
  EmptyState,
  Fill,
  Loaded,
  Row,
  Screen,
  SurgeryHeadingText,
  Text,
  useAppNavigation,
  useLabelText,
  type ScreenProps,
} from '../../ui';
import { strings } from './strings';
import { ReadinessBadge } from './surgery-row';
import { useSurgery } from './use-surgeries';

function PlannedLensCard({ line, neededOn }: { line: PlanLine; neededOn: Day | null }): ReactNode {
  const t = useStrings(strings);
  const labelText = useLabelText();
  return (
    <Card gap="xs">
      <Row>
        <Fill>
          <Text variant="caption">{t.planRole[line.role]}</Text>
        </Fill>
        {neededOn ? <ReadinessBadge readiness={readinessOfLine(line, neededOn)} /> : null}
      </Row>
      <Text variant="heading">{describeProduct(line.product)}</Text>
      {line.heldUnit && <Text variant="caption">{`${labelText(line.heldUnit)}\n${line.heldUnit.warehouseName}`}</Text>}
    </Card>
  );
}

export function SurgeryScreen({ id }: ScreenProps<'Surgery'>): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const navigation = useAppNavigation();
  const { timeZone } = useClient();
  const mayScan = useIsAllowed(permissions.implants);
  const read = useSurgery(id);
  const isOpen = read.data?.status === 'scheduled';
  const scanComesNext = mayScan && Boolean(read.data?.plan.length);

  const footer = isOpen && (
    <>
      <Button
        look={scanComesNext ? 'secondary' : 'primary'}
        label={t.requestLens}
        onPress={() => navigation.navigate('RequestLens', { surgeryId: id })}
      />
      {mayScan && (
        <Button
          look={scanComesNext ? 'primary' : 'secondary'}
          icon={ScanLine}
          label={t.scanLens}
          onPress={() => navigation.navigate('ScanImplant', { surgeryId: id })}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t.surgery}
      read={read}
      footer={footer}
      actions={read.data && <Badge label={words.surgeryStatus[read.data.status]} />}
    >
      <Loaded read={read}>
        {(surgery) => (
          <>
            <Card>
              <SurgeryHeadingText surgery={surgery} />
              <Detail label={words.role.surgeon} value={surgery.surgeonName} />
              <Detail label={t.notes} value={surgery.notes} />
            </Card>
            {surgery.plan.map((line) => (
              <PlannedLensCard key={line.id} line={line} neededOn={isOpen ? dayIn(surgery.startsAt, timeZone) : null} />
            ))}
            {isOpen && surgery.plan.length === 0 && <EmptyState icon={Eye} title={t.noPlan} hint={t.noPlanHint} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
