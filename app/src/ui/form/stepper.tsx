import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { IconButton } from '../button';
import { Fill, Row } from '../layout';
import { Text } from '../text';
import type { Binding } from './field';

export function Stepper({
  label,
  min = 1,
  max,
  value = min,
  onChange,
}: Binding<number> & { label: string; min?: number; max: number }): ReactNode {
  const t = useCommonStrings();
  return (
    <Row wrap gap="s">
      <Fill minWidth={84}>
        <Text variant="label">{label}</Text>
      </Fill>
      <Row gap="l">
        <IconButton
          look="secondary"
          icon={Minus}
          label={`${label}: ${t.less}`}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {value}
        </Text>
        <IconButton
          look="secondary"
          icon={Plus}
          label={`${label}: ${t.more}`}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Row>
  );
}
