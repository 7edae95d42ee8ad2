import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useClient } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { Card, Fill, IconButton, IconTile, Row, space, Stack, Text, useAppNavigation, type Tile } from '../../ui';
import { strings } from './strings';

function ModuleTile({ tile: { screen, icon, title, useSummary } }: { tile: Tile }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card stretch gap="s" onPress={() => navigation.navigate(screen as never)}>
      <IconTile icon={icon} />
      <Stack gap="hair">
        <Text variant="strong">{title(useLanguage())}</Text>
        {/* The blank keeps the tile's height while its summary loads. */}
        <Text variant="caption">{useSummary() ?? ' '}</Text>
      </Stack>
    </Card>
  );
}

function ContactTile(): ReactNode {
  const t = useStrings(strings);
  const { specialistPhone, specialistEmail } = useClient();
  return (
    <Card gap="xs">
      <Row gap="s">
        <Fill>
          <Text variant="strong">{t.contact}</Text>
          <Text variant="caption">{t.specialist}</Text>
        </Fill>
        <IconButton
          look="secondary"
          icon={Phone}
          label={t.call}
          onPress={() => Linking.openURL(`tel:${specialistPhone.replace(/[^+\d]/g, '')}`)}
        />
        <IconButton
          look="secondary"
          icon={Mail}
          label={t.write}
          onPress={() => Linking.openURL(`mailto:${specialistEmail}`)}
        />
      </Row>
      <Text variant="caption" selectable>{`${specialistPhone}\n${specialistEmail}`}</Text>
    </Card>
  );
}

const MIN_TILE_WIDTH = 138;

export function Menu({ tiles }: { tiles: Tile[] }): ReactNode {
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View role="list" aria-label={useStrings(strings).menu} style={styles.grid}>
      {tiles.map((tile) => (
        <View role="listitem" key={tile.screen} style={[styles.half, { minWidth }]}>
          <ModuleTile tile={tile} />
        </View>
      ))}
      <View role="listitem" style={styles.whole}>
        <ContactTile />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { width: '100%' },
});
