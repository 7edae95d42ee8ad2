import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useStrings } from '../../i18n';
import { Card, IconTile, space, Stack, Text, useAppNavigation, useIsCramped, useTextScale, type Tile } from '../../ui';
import { ContactTile } from './contact-tile';
import { strings } from './strings';

function ModuleTile({ tile: { screen, icon, title, useSummary } }: { tile: Tile }): ReactNode {
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  return (
    <Card stretch gap="s" onPress={() => navigation.navigate(screen as never)}>
      {!isCramped && <IconTile icon={icon} />}
      <Stack gap="hair">
        <Text variant="strong">{title(useLanguage())}</Text>
        {/* The blank keeps the tile's height while its summary loads. */}
        <Text variant="caption">{useSummary() ?? ' '}</Text>
      </Stack>
    </Card>
  );
}

const MIN_TILE_WIDTH = 138;

export function Menu({ tiles }: { tiles: Tile[] }): ReactNode {
  const minWidth = MIN_TILE_WIDTH * useTextScale();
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
