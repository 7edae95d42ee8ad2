import { describeFailure, isUnreachable } from '@iol/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Read } from '../api';
import { useCommonStrings, useLanguage } from '../i18n';
import { Button } from './button';
import { IconTile } from './card';
import { Text } from './text';
import { space, useColours, type Icon } from './theme';

export function Spinner(): ReactNode {
  return (
    <ActivityIndicator
      aria-label={useCommonStrings().loading}
      size="large"
      color={useColours().brand}
      style={styles.state}
    />
  );
}

export function EmptyState({
  icon,
  title,
  hint,
  children,
}: {
  icon: Icon;
  title: string;
  hint?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} />
      <Text variant="strong" centred>
        {title}
      </Text>
      {hint ? (
        <Text variant="caption" centred>
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

/** Draws a read's data, or else that it is loading or has failed. */
export function Loaded<Data>({ read, children }: { read: Read<Data>; children(data: Data): ReactNode }): ReactNode {
  const t = useCommonStrings();
  const language = useLanguage();
  const { data, failure } = read;

  // Old data may stand in for a server that is out of reach, but not for one that refused.
  if (data !== undefined && (!failure || isUnreachable(failure))) return children(data);
  if (!failure || read.isFetching) return <Spinner />;
  return (
    <EmptyState icon={isUnreachable(failure) ? WifiOff : CircleAlert} title={describeFailure(failure, language)}>
      <Button look="secondary" label={t.tryAgain} onPress={read.refresh} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ state: { alignItems: 'center', gap: space.s, padding: space.xl } });
