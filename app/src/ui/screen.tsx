import { formatInstant } from '@iol/domain';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useClientId, useIsOnline, useSession, type Read } from '../api';
import { useCommonStrings } from '../i18n';
import { Notice } from './notice';
import { ScreenHeader, type HeaderProps } from './screen-header';
import { ScrollArea } from './scroll-area';
import { Bar } from './text';
import { COLUMN_WIDTH, space, themed } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';
import { useIsCramped } from './use-room';

interface Props extends HeaderProps {
  /** What the screen shows: pulling refreshes it, and the offline banner gives its age. */
  read?: Read<unknown>;
  /** Stays on top while the rest scrolls. */
  pinned?: ReactNode;
  /** The main action, under the thumb. */
  footer?: ReactNode;
  /** Above the main action where there is room, and else after the body. */
  lesserActions?: ReactNode;
  /** For a body that holds a long list, which scrolls by itself. */
  fixed?: boolean;
  children: ReactNode;
}

function OfflineBanner({ updatedAt }: { updatedAt?: string }): ReactNode {
  const t = useCommonStrings();
  const clientId = useClientId();
  const timeZone = useSession(({ me }) => me?.memberships.find((each) => each.clientId === clientId)?.timeZone);
  const message = updatedAt && timeZone ? t.offlineSince(formatInstant(updatedAt, timeZone)) : t.offline;
  return (
    <Bar>
      <Notice tone="neutral" icon={WifiOff} message={message} />
    </Bar>
  );
}

export function Screen({ read, pinned, footer, lesserActions, fixed, children, ...header }: Props): ReactNode {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const refreshControl = usePullToRefresh(read);
  const isOnline = useIsOnline();
  const body = (
    <>
      {read && !isOnline && <OfflineBanner updatedAt={read.updatedAt} />}
      {children}
      {isCramped && lesserActions}
    </>
  );

  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
        <Bar>
          <View style={styles.column}>
            <ScreenHeader {...header} />
            {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
          </View>
        </Bar>
        {fixed ? (
          <View style={[styles.column, styles.body, styles.page]}>
            <Bar>{body}</Bar>
          </View>
        ) : (
          <ScrollArea contentContainerStyle={[styles.column, styles.body]} refreshControl={refreshControl}>
            {body}
          </ScrollArea>
        )}
        {footer || lesserActions ? (
          <View style={[styles.column, styles.footer, !isCramped && Boolean(lesserActions) && styles.ruled]}>
            <Bar>
              {!isCramped && lesserActions}
              {footer}
            </Bar>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themed((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.l },
  pinned: { gap: space.m, paddingBottom: space.m - space.hair },
  body: { flexGrow: 1, gap: space.m, paddingTop: space.hair, paddingBottom: space.m },
  footer: { gap: space.s, paddingTop: space.s, paddingBottom: space.l },
  // Its links would otherwise run into those that scroll out of view above it.
  ruled: { borderTopWidth: 1, borderTopColor: colours.line },
}));
