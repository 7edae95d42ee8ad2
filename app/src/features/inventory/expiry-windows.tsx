import type { ExpiryCounts } from '@iol/contract';
import { expiryWindowDays, expiryWindows, expiryWindowWords, type ExpiryWindow } from '@iol/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n';
import { radius, space, Text, themed, Touchable } from '../../ui';
import { viewStrings } from './view-strings';

const tones = { expired: 'red', within30: 'amber', within90: 'amber', within180: 'ink' } as const;

interface Props {
  counts: ExpiryCounts | undefined;
  chosen: ExpiryWindow;
  onChoose(window: ExpiryWindow): void;
}

export function ExpiryWindows({ counts, chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(viewStrings);
  const names = useStrings(expiryWindowWords);
  return (
    <View role="radiogroup" aria-label={t.view.expiry} style={styles.row}>
      {expiryWindows.map((window) => {
        const units = counts?.[window].units;
        return (
          <Touchable
            key={window}
            role="radio"
            aria-checked={window === chosen}
            aria-label={counts ? `${names[window]}: ${units}` : names[window]}
            onPress={() => onChoose(window)}
            style={[styles.tile, window === chosen && styles.chosen]}
          >
            <Text variant="heading" colour={units ? tones[window] : 'muted'}>
              {units ?? '–'}
            </Text>
            <Text variant="badge" colour="neutral">
              {window === 'expired' ? t.expired : t.days(expiryWindowDays[window])}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colours) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.brand },
}));
