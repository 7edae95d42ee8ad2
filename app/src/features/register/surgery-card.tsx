import type { SurgeryHeading } from '@iol/contract';
import { registerWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings, useWords } from '../../i18n';
import { Card, Chevron, Detail, Fill, SurgeryHeadingText, TARGET, Touchable, useAppNavigation } from '../../ui';

interface Props {
  surgery: SurgeryHeading;
  surgeonName: string | null;
  scannedByName: string | null;
  children: ReactNode;
}

/** Whose eye an implant went into and by whose hands. Its heading opens the surgery. */
export function SurgeryCard({ surgery, surgeonName, scannedByName, children }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card>
      <Touchable onPress={() => navigation.push('Surgery', { id: surgery.id })} style={styles.link}>
        <Fill>
          <SurgeryHeadingText surgery={surgery} />
        </Fill>
        <Chevron />
      </Touchable>
      <Detail label={useWords().role.surgeon} value={surgeonName} />
      <Detail label={useStrings(registerWords).scannedBy} value={scannedByName} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ link: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center' } });
