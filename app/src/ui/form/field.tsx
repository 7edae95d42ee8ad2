import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../../i18n';
import { Fill } from '../layout';
import { useReveal } from '../scroll-area';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { radius, space, themed, useColours, type Icon } from '../theme';
import { Touchable } from '../touchable';

export interface Binding<Value> {
  value: Value | undefined;
  onChange(value: Value): void;
  error?: string;
  /** How often the user has tried to send the form. Each try brings the first error into view. */
  submitCount?: number;
}

export interface Option<Value = string> {
  value: Value;
  label: string;
  badge?: string;
}

export interface FieldProps extends Pick<Binding<never>, 'error' | 'submitCount'> {
  label: string;
  hint?: string;
  warning?: string;
}

export function Field({
  label,
  hint,
  warning,
  error,
  submitCount,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const problem = error ?? warning;
  const [countAtFirst] = useState(submitCount);
  const ref = useReveal(Boolean(error) && submitCount !== countAtFirst, submitCount);
  return (
    <View ref={ref} style={{ gap: space.xs }}>
      <Text variant="label">{label}</Text>
      {children}
      {problem ? (
        <Text variant="caption" role="alert" colour={error ? 'red' : 'amber'}>
          {problem}
        </Text>
      ) : null}
      {hint && !problem ? <Text variant="caption">{hint}</Text> : null}
    </View>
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
