import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { MaxScale } from './text';
import { space } from './theme';
import { useTextScale } from './use-room';

interface Props {
  children?: ReactNode;
  gap?: keyof typeof space;
}

export function Stack({ children, gap = 'm' }: Props): ReactNode {
  return <View style={{ gap: space[gap] }}>{children}</View>;
}

export function Row({ children, gap = 'm', wrap, top }: Props & { wrap?: boolean; top?: boolean }): ReactNode {
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: top ? 'flex-start' : 'center',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        gap: space[gap],
      }}
    >
      {children}
    </View>
  );
}

// Inside a card's padding, on a screen of 320 points.
const NARROWEST_CARD = 256;

/** Takes the room that its neighbours leave. In a wrapping row it drops to a new line below `minWidth`, which grows with the text. */
export function Fill({ children, gap = 'hair', minWidth = 0 }: Props & { minWidth?: number }): ReactNode {
  const scale = Math.min(useTextScale(), use(MaxScale));
  const least = Math.max(minWidth, Math.min(minWidth * scale, NARROWEST_CARD));
  return <View style={{ flex: 1, minWidth: least, gap: space[gap] }}>{children}</View>;
}

/** Words with a badge or a figure at their right, which drops below them when there is no room. */
export function SplitRow({
  end,
  minWidth = 130,
  children,
}: {
  end: ReactNode;
  minWidth?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Row wrap gap="s">
      <Fill minWidth={minWidth} gap="none">
        {children}
      </Fill>
      {end}
    </Row>
  );
}
