import { Textarea } from '@mantine/core';
import type { KeyboardEvent, ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { strings } from './strings';

export interface TypedLabel {
  code: string;
  qty: number;
  /** From 1, counting blank lines too. */
  line: number;
}

export const splitLabels = (text: string): TypedLabel[] =>
  text.split('\n').flatMap((row, index) => {
    const [code, qty = 1] = row.trim().split(/\s[x×] ?(\d+)$/i);
    return code ? { code, qty: Number(qty), line: index + 1 } : [];
  });

interface Props {
  value?: string;
  error?: ReactNode;
  onChange(text: string): void;
}

export function LabelsField({ value, error, onChange }: Props): ReactNode {
  const t = useStrings(strings);

  // A keyboard scanner sends the GS1 separator as Ctrl+], which types nothing by itself.
  function keepSeparator(event: KeyboardEvent<HTMLTextAreaElement>): void {
    if (!event.ctrlKey || event.altKey || (event.key !== ']' && event.code !== 'BracketRight')) return;
    event.preventDefault();
    const field = event.currentTarget;
    field.setRangeText('<GS>', field.selectionStart, field.selectionEnd, 'end');
    onChange(field.value);
  }

  return (
    <Textarea
      label={t.labels}
      description={t.labelsHint}
      rows={8}
      spellCheck={false}
      styles={{ input: { fontFamily: 'var(--mantine-font-family-monospace)' } }}
      value={value}
      error={error}
      onKeyDown={keepSeparator}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}
