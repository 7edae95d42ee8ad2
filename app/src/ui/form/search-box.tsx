import { MAX_CODE_LENGTH } from '@iol/domain';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_BAR_SCALE } from '../text';
import { radius, space, TARGET, themed, typography, useColours } from '../theme';
import type { Binding } from './field';

type Props = Binding<string> & { label: string; onSubmit(): void; action: ReactNode };

export function SearchBox({ label, value, onChange, onSubmit, action }: Props): ReactNode {
  const styles = useStyles();
  const { muted } = useColours();
  return (
    <View style={styles.box}>
      <Search size={20} color={muted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_CODE_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_SCALE}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {action}
    </View>
  );
}

const useStyles = themed((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.m,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
    fontSize: typography.body.fontSize,
    color: colours.ink,
  },
}));
