import type { SurgeryHeading } from '@iol/contract';
import { dayIn, formatInstant, timeIn } from '@iol/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient, useToday } from '../api';
import { Fill, Stack } from './layout';
import { Text } from './text';
import { space, TARGET, typography } from './theme';
import { usePatientText } from './use-patient-text';

interface Props {
  surgery: SurgeryHeading;
  onBrand?: boolean;
  /** Shares the first line, so that the patient and the eye have the whole of theirs. */
  action?: ReactNode;
}

/** When and where, then the patient and the eye in words. A surgery that is not today's shows its date. */
export function SurgeryHeadingText({ surgery, onBrand, action }: Props): ReactNode {
  const { timeZone } = useClient();
  const { startsAt, room } = surgery;
  const when = (dayIn(startsAt, timeZone) === useToday() ? timeIn : formatInstant)(startsAt, timeZone);
  const colour = onBrand ? 'onBrandCard' : undefined;
  return (
    <Stack gap="none">
      <View style={styles.firstLine}>
        <Fill>
          <Text variant="caption" colour={colour}>{`${when} · ${room}`}</Text>
        </Fill>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      <Text variant="heading" colour={colour}>
        {usePatientText()(surgery)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: space.s, zIndex: 1 },
  action: { marginVertical: (typography.caption.lineHeight - TARGET) / 2 },
});
