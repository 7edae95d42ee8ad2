import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from './theme';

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

/** Takes the room that its neighbours leave. In a wrapping row it drops to a new line below `minWidth`. */
export function Fill({ children, gap = 'hair', minWidth = 0 }: Props & { minWidth?: number }): ReactNode {
  return <View style={{ flex: 1, minWidth, gap: space[gap] }}>{children}</View>;
}
