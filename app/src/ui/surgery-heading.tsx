import type { SurgeryHeading } from '@iol/contract';
import { dayIn, formatInstant, timeIn } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient, useToday } from '../api';
import { useWords } from '../i18n';
import { Stack } from './layout';
import { Text } from './text';

/** When and where, then the patient and the eye in words. A surgery that is not today's shows its date. */
export function SurgeryHeadingText({ surgery, onBrand }: { surgery: SurgeryHeading; onBrand?: boolean }): ReactNode {
  const { timeZone } = useClient();
  const { startsAt, room, patientRef, eye } = surgery;
  const when = (dayIn(startsAt, timeZone) === useToday() ? timeIn : formatInstant)(startsAt, timeZone);
  const colour = onBrand ? 'onFill' : undefined;
  return (
    <Stack gap="none">
      <Text variant="caption" colour={colour}>{`${when} · ${room}`}</Text>
      <Text variant="heading" colour={colour}>{`${patientRef} · ${useWords().eye[eye]}`}</Text>
    </Stack>
  );
}
