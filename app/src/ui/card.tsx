import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themed, useColours, type Icon, type Tone } from './theme';
import { Touchable } from './touchable';

interface Props {
  children: ReactNode;
  gap?: keyof typeof space;
  /** No padding, for rows and bands that reach the edges. */
  flush?: boolean;
  brand?: boolean;
  /** Fills the height of its cell in a grid. */
  stretch?: boolean;
  onPress?(): unknown;
}

export function Card({ children, flush, gap = flush ? 'none' : 'm', brand, stretch, onPress }: Props): ReactNode {
  const styles = useStyles();
  const style = [
    styles.card,
    { gap: space[gap] },
    flush && styles.flush,
    brand && styles.brand,
    stretch && styles.stretch,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

export function IconTile({ icon: Symbol, tone = 'brand' }: { icon: Icon; tone?: Tone }): ReactNode {
  const colours = useColours();
  return (
    <View style={[useStyles().iconTile, { backgroundColor: colours[`${tone}Soft`] }]}>
      <Symbol size={22} color={colours[tone]} />
    </View>
  );
}

const useStyles = themed((colours) => ({
  card: {
    backgroundColor: colours.card,
    borderRadius: radius.card,
    padding: space.l,
    boxShadow: '0 1px 2px rgba(16, 38, 46, 0.08)',
  },
  flush: { padding: 0, overflow: 'hidden' },
  brand: { backgroundColor: colours.brandCard },
  stretch: { flexGrow: 1 },
  divider: { height: 1, backgroundColor: colours.line },
  iconTile: { width: 40, height: 40, borderRadius: radius.small, alignItems: 'center', justifyContent: 'center' },
}));
