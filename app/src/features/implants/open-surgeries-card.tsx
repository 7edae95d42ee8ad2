import { describeProduct, primaryOf, timeIn } from '@iol/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useClient, useToday } from '../../api';
import { useStrings } from '../../i18n';
import {
  Button,
  Card,
  ListCard,
  ListRow,
  Stack,
  SurgeryHeadingText,
  Text,
  useAppNavigation,
  useIsCramped,
  usePatientText,
} from '../../ui';
import { useSurgeriesOn } from '../surgeries';
import { strings } from './strings';

/** One tap from the home screen to the scan. */
export function OpenSurgeriesCard(): ReactNode {
  const t = useStrings(strings);
  const patientText = usePatientText();
  const { timeZone } = useClient();
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  const maxListed = isCramped ? 2 : 4;
  const open = useSurgeriesOn(useToday()).data?.filter(({ status }) => status === 'scheduled') ?? [];
  const scan = (surgeryId?: string): void => navigation.navigate('ScanImplant', surgeryId ? { surgeryId } : undefined);

  const [first] = open;
  if (!first) return null;
  if (open.length === 1) {
    const primary = primaryOf(first.plan);
    return (
      <Card brand>
        <Stack gap="hair">
          <Text variant="label" colour="onBrandCard">
            {t.nextSurgery}
          </Text>
          <SurgeryHeadingText surgery={first} onBrand />
          {primary && <Text colour="onBrandCard">{describeProduct(primary.product)}</Text>}
        </Stack>
        <Button look="onBrand" icon={ScanLine} label={t.scanLens} onPress={() => scan(first.id)} />
      </Card>
    );
  }
  return (
    <ListCard heading={isCramped ? t.openToday : `${t.openToday} · ${t.tapToScan}`}>
      {open.slice(0, maxListed).map(({ id, startsAt, room, ...patient }) => (
        <ListRow
          key={id}
          title={patientText(patient)}
          subtitle={`${timeIn(startsAt, timeZone)} · ${room}`}
          actionIcon={ScanLine}
          onPress={() => scan(id)}
        />
      ))}
      {open.length > maxListed && <ListRow title={t.seeAll(open.length)} onPress={() => scan()} />}
    </ListCard>
  );
}
