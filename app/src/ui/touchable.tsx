import type { ComponentRef, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<ComponentRef<typeof View>>;
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

/** Anything that can be tapped. It shows that it was. */
export function Touchable({ style, onPress, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
    />
  );
}
