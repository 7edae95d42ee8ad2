import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { space } from './theme';

type Part = ComponentRef<typeof View>;

const Reveal = createContext<((part: Part) => void) | null>(null);

/** The scrolling body of a screen or a sheet. */
export function ScrollArea({ children, ...props }: ScrollViewProps): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const isRevealing = useRef(false);

  // Of the parts that ask at once, the first is the highest.
  const reveal = useCallback((part: Part) => {
    if (isRevealing.current) return;
    isRevealing.current = true;
    requestAnimationFrame(() => {
      isRevealing.current = false;
      const content = scroller.current?.getInnerViewRef();
      if (content)
        part.measureLayout(content, (_, top) =>
          scroller.current?.scrollTo({ y: Math.max(0, top - space.xxl), animated: false }),
        );
    });
  }, []);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props}>
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}

/** Scrolls to the view with this ref, if it is wanted when first drawn or when the occasion changes. */
export function useReveal(isWanted: boolean, occasion?: unknown): RefObject<Part | null> {
  const reveal = use(Reveal);
  const part = useRef<Part>(null);
  const show = useEffectEvent(() => isWanted && part.current && reveal?.(part.current));
  useEffect(() => void show(), [occasion]);
  return part;
}

/** Brings the top of the screen back whenever the occasion changes. */
export function ScrollToTop({ occasion }: { occasion: string }): ReactNode {
  return <View ref={useReveal(true, occasion)} collapsable={false} style={{ position: 'absolute', top: 0 }} />;
}
