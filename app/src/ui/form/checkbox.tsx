import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Fill } from '../layout';
import { Text } from '../text';
import { radius, space, TARGET, themed, useColours } from '../theme';
import { Touchable } from '../touchable';
import type { Binding } from './field';

type Props = Binding<boolean> & {
  label: string;
  hint?: string;
  disabled?: boolean;
  /** Inside a card, it needs none of its own. */
  bare?: boolean;
};

export function Checkbox({ label, hint, value = false, onChange, disabled, bare }: Props): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const Box = value ? SquareCheck : Square;
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, bare && styles.bare]}
    >
      <Box size={24} color={value && !disabled ? colours.brand : colours.muted} />
      <Fill>
        <Text>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Fill>
    </Touchable>
  );
}

const useStyles = themed((colours) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  bare: { minHeight: TARGET, paddingHorizontal: 0, paddingVertical: 0 },
}));
