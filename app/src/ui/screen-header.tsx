import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonStrings } from '../i18n';
import { IconButton } from './button';
import { Row } from './layout';
import { useGoBack } from './navigation';
import { Text } from './text';
import { space } from './theme';
import { useIsCramped } from './use-room';

export interface HeaderProps {
  title: string;
  overline?: string;
  /** A first screen, with nothing to go back to. */
  isRoot?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, overline, isRoot, actions }: HeaderProps): ReactNode {
  const t = useCommonStrings();
  const goBack = useGoBack();
  const isTitleBelow = useIsCramped() && isRoot && Boolean(overline);
  const heading = (
    <Text variant={isRoot ? 'title' : 'heading'} role="heading">
      {title}
    </Text>
  );
  return (
    <View style={[styles.header, !isRoot && styles.withBack]}>
      <Row gap="none">
        {!isRoot && <IconButton icon={ChevronLeft} label={t.back} onPress={goBack} />}
        <View style={styles.words}>
          {overline ? <Text variant="caption">{overline}</Text> : null}
          {!isTitleBelow && heading}
        </View>
        {actions}
      </Row>
      {isTitleBelow && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, justifyContent: 'center', paddingVertical: space.s },
  withBack: { marginLeft: space.hair - space.l },
  words: { flex: 1, marginRight: space.xs },
});
