import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonStrings } from '../i18n';
import { IconButton } from './button';
import { Fill } from './layout';
import { ScrollArea } from './scroll-area';
import { Bar, Scrolling, Text } from './text';
import { COLUMN_WIDTH, space, themed } from './theme';

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is drawn: under the thumb on a phone, and in the middle of a wide screen. */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const t = useCommonStrings();
  const insets = useSafeAreaInsets();
  const isCentred = useWindowDimensions().width > COLUMN_WIDTH;
  // A tap outside is how people put the keyboard away, so it must not lose what waits for the footer.
  const tapOutside = footer ? Keyboard.dismiss : onClose;
  const outside = (
    <View style={styles.outside} onStartShouldSetResponder={() => true} onResponderRelease={tapOutside} />
  );
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        {outside}
        <View style={[styles.sheet, isCentred ? styles.centred : { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Fill>
              <Bar>
                <Text variant="heading" role="heading">
                  {title}
                </Text>
              </Bar>
            </Fill>
            <IconButton icon={X} label={t.close} onPress={onClose} />
          </View>
          <ScrollArea contentContainerStyle={styles.body}>
            <Scrolling>{children}</Scrolling>
          </ScrollArea>
          {footer ? (
            <View style={styles.footer}>
              <Bar>{footer}</Bar>
            </View>
          ) : null}
        </View>
        {isCentred && outside}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((colours) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  outside: { flexGrow: 1, minHeight: space.xxl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    backgroundColor: colours.page,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
    // In the dark, the scrim alone does not show where the sheet starts.
    boxShadow: `0 0 0 1px ${colours.line}`,
  },
  centred: { maxWidth: 480, borderRadius: space.xl, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.s, paddingLeft: space.l },
  footer: { gap: space.s, padding: space.l, paddingTop: space.s },
  body: { gap: space.m, padding: space.l, paddingTop: space.hair },
}));
