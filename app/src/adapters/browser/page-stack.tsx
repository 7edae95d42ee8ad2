import { createNavigatorFactory, StackRouter, useNavigationBuilder, useTheme } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenStack } from '../../ports';

function PageNavigator(props: ComponentProps<ScreenStack['Navigator']>): ReactNode {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  const { colors } = useTheme();
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.background, display: index === state.index ? 'flex' : 'none' },
          ]}
        >
          {descriptors[key]?.render()}
        </View>
      ))}
    </NavigationContent>
  );
}

/** The native stack does the same in a browser, but brings 40 kB of headers and animation that we never show. */
export const pageStack = createNavigatorFactory(PageNavigator)() as ScreenStack;
