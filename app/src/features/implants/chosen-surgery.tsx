import type { SurgeryHeading } from '@iol/contract';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { Button, Card, SurgeryHeadingText } from '../../ui';

export function ChosenSurgery({ surgery, onChange }: { surgery: SurgeryHeading; onChange(): void }): ReactNode {
  return (
    <Card>
      <SurgeryHeadingText
        surgery={surgery}
        action={<Button look="plain" label={useCommonStrings().change} onPress={onChange} />}
      />
    </Card>
  );
}
