import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { typography, useColours } from '../theme';
import { MAX_TEXT_SCALE } from '../use-room';
import { Field, useInputStyles, type Binding, type FieldProps } from './field';

const kinds = {
  text: {},
  paragraph: { multiline: true, textAlignVertical: 'top' },
  reference: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  quantity: { inputMode: 'numeric' },
  postalCode: { inputMode: 'numeric' },
  oneTimeCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, TextInputProps>;

interface Props extends FieldProps, Binding<string>, Pick<TextInputProps, 'autoFocus' | 'maxLength'> {
  kind?: keyof typeof kinds;
  onSubmit?(): unknown;
}

export function TextField({
  value = '',
  onChange,
  onSubmit,
  kind = 'text',
  autoFocus,
  maxLength,
  ...field
}: Props): ReactNode {
  const styles = useInputStyles();
  const { ink } = useColours();
  return (
    <Field {...field}>
      <TextInput
        autoComplete="off"
        {...kinds[kind]}
        aria-label={field.label}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit && (() => void onSubmit())}
        autoFocus={autoFocus}
        maxLength={maxLength}
        style={[
          styles.box,
          { fontSize: typography.body.fontSize, color: ink },
          kind === 'paragraph' && { minHeight: 88 },
          Boolean(field.error) && styles.invalid,
        ]}
      />
    </Field>
  );
}
