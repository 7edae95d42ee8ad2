import { createNavigatorFactory, StackRouter, useNavigationBuilder, useTheme } from '@react-navigation/native';
import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenStack } from '../../ports';

/** On coming back to it, whoever uses the keyboard goes on from where they left. */
function Page({ isShown, children }: { isShown: boolean; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    if (isShown) lastFocused.current?.focus({ preventScroll: true });
  }, [isShown]);
  return (
    <View
      onFocus={() => (lastFocused.current = document.querySelector(':focus-visible'))}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background, display: isShown ? 'flex' : 'none' }]}
    >
      {children}
    </View>
  );
}

function PageNavigator(props: ComponentProps<ScreenStack['Navigator']>): ReactNode {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <Page key={key} isShown={index === state.index}>
          {descriptors[key]?.render()}
        </Page>
      ))}
    </NavigationContent>
  );
}

/** The native stack does the same in a browser, but brings 40 kB of headers and animation that we never show. */
export const pageStack = createNavigatorFactory(PageNavigator)() as ScreenStack;
