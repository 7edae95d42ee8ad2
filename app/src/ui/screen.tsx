import { formatInstant } from '@iol/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsOnline, useSession, type Read } from '../api';
import { useCommonStrings } from '../i18n';
import { IconButton } from './button';
import { Fill } from './layout';
import { useGoBack } from './navigation';
import { Notice } from './notice';
import { Text } from './text';
import { COLUMN_WIDTH, space, themed } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';

interface Props {
  title: string;
  overline?: string;
  /** A first screen, with nothing to go back to. */
  isRoot?: boolean;
  actions?: ReactNode;
  /** What the screen shows: pulling refreshes it, and the offline banner gives its age. */
  read?: Read<unknown>;
  /** Stays on top while the rest scrolls. */
  pinned?: ReactNode;
  /** The main action, under the thumb. */
  footer?: ReactNode;
  /** For a body that holds a long list, which scrolls by itself. */
  fixed?: boolean;
  children: ReactNode;
}

function OfflineBanner({ updatedAt }: { updatedAt?: string }): ReactNode {
  const t = useCommonStrings();
  const timeZone = useSession(
    ({ me, clientId }) => me?.memberships.find((each) => each.clientId === clientId)?.timeZone,
  );
  const message = updatedAt && timeZone ? t.offlineSince(formatInstant(updatedAt, timeZone)) : t.offline;
  return <Notice tone="neutral" icon={WifiOff} message={message} />;
}

export function Screen({ title, overline, isRoot, actions, read, pinned, footer, fixed, children }: Props): ReactNode {
  const styles = useStyles();
  const t = useCommonStrings();
  const goBack = useGoBack();
  const refreshControl = usePullToRefresh(read);
  const isOnline = useIsOnline();
  const body = (
    <>
      {read && !isOnline && <OfflineBanner updatedAt={read.updatedAt} />}
      {children}
    </>
  );

  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
        <View style={[styles.column, styles.header, !isRoot && styles.headerWithBack]}>
          {!isRoot && <IconButton icon={ChevronLeft} label={t.back} onPress={goBack} />}
          <Fill gap="none">
            {overline ? <Text variant="caption">{overline}</Text> : null}
            <Text variant={isRoot ? 'title' : 'heading'} role="heading">
              {title}
            </Text>
          </Fill>
          {actions}
        </View>
        {pinned ? <View style={[styles.column, styles.pinned]}>{pinned}</View> : null}
        {fixed ? (
          <View style={[styles.column, styles.body, styles.page]}>{body}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.body]}
            refreshControl={refreshControl}
          >
            {body}
          </ScrollView>
        )}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themed((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.l },
  header: { minHeight: 68, flexDirection: 'row', alignItems: 'center', paddingVertical: space.s },
  headerWithBack: { paddingLeft: space.hair },
  pinned: { gap: space.m, paddingBottom: space.m - space.hair },
  body: { flexGrow: 1, gap: space.m, paddingTop: space.hair, paddingBottom: space.m },
  footer: { gap: space.s, paddingTop: space.s, paddingBottom: space.l },
}));
