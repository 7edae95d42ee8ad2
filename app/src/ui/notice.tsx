import { describeFailure, type Failure } from '@iol/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../i18n';
import { Text } from './text';
import { radius, space, useColours, type Icon, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

const icons: Record<Tone, Icon> = {
  brand: Info,
  neutral: Info,
  green: CircleCheck,
  amber: TriangleAlert,
  red: CircleAlert,
};

export function Notice({
  message,
  tone = 'brand',
  icon: Symbol = icons[tone],
}: {
  message: string;
  tone?: Tone;
  icon?: Icon;
}): ReactNode {
  const colours = useColours();
  useAnnouncement(message);
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colours[`${tone}Soft`] }]}
    >
      <View>
        <Symbol size={20} color={colours[tone]} />
      </View>
      <Text variant="label" colour={tone}>
        {message}
      </Text>
    </View>
  );
}

export function FailureNotice({ failure }: { failure: Failure | undefined }): ReactNode {
  const language = useLanguage();
  return failure && <Notice tone="red" message={describeFailure(failure, language)} />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.s, padding: space.m, borderRadius: radius.small },
});
