import type { SurgeryHeading } from '@iol/contract';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { Button, Card, Fill, Row, SurgeryHeadingText } from '../../ui';

export function ChosenSurgery({ surgery, onChange }: { surgery: SurgeryHeading; onChange(): void }): ReactNode {
  return (
    <Card>
      <Row gap="s">
        <Fill>
          <SurgeryHeadingText surgery={surgery} />
        </Fill>
        <Button look="plain" label={useCommonStrings().change} onPress={onChange} />
      </Row>
    </Card>
  );
}
