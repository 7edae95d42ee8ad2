import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonStrings } from '../i18n';
import { IconButton } from './button';
import { Fill } from './layout';
import { Text } from './text';
import { COLUMN_WIDTH, space, themed } from './theme';

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is drawn. */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const t = useCommonStrings();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <View style={styles.outside} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Fill>
              <Text variant="heading" role="heading">
                {title}
              </Text>
            </Fill>
            <IconButton icon={X} label={t.close} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.part}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.part}>{footer}</View> : null}
        </View>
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
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.s, paddingLeft: space.l },
  part: { gap: space.m, padding: space.l, paddingTop: space.hair },
}));
