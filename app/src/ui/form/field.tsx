import { useState, type ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { Fill, Stack } from '../layout';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { radius, space, themed, useColours, type Icon } from '../theme';
import { Touchable } from '../touchable';

export interface Binding<Value> {
  value: Value | undefined;
  onChange(value: Value): void;
  error?: string;
}

export interface Option<Value = string> {
  value: Value;
  label: string;
  badge?: string;
}

export interface FieldProps {
  label: string;
  hint?: string;
  warning?: string;
  error?: string;
}

export function Field({ label, hint, warning, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  const problem = error ?? warning;
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {problem ? (
        <Text variant="caption" role="alert" colour={error ? 'red' : 'amber'}>
          {problem}
        </Text>
      ) : null}
      {hint && !problem ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

interface PickerProps extends FieldProps {
  shown: string | undefined;
  icon: Icon;
  children(close: () => void): ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({ shown, icon: Symbol, children, ...field }: PickerProps): ReactNode {
  const styles = useInputStyles();
  const t = useCommonStrings();
  const { muted } = useColours();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown ?? t.choose}`}
        onPress={() => setOpen(true)}
        style={[styles.box, styles.picker, Boolean(field.error) && styles.invalid]}
      >
        <Fill>
          <Text colour={shown ? 'ink' : 'muted'}>{shown ?? t.choose}</Text>
        </Fill>
        <Symbol size={20} color={muted} />
      </Touchable>
      {isOpen && (
        <Sheet title={field.label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </Field>
  );
}

export const useInputStyles = themed((colours) => ({
  box: {
    minHeight: 52,
    padding: space.m,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  invalid: { borderColor: colours.red },
}));
