import { isSeparatorKey } from '@iol/domain';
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

/** For the keys of a scanner that type nothing by themselves. On an empty line, Tab leaves the field as usual. */
function textOfScannerKey(event: KeyboardEvent<HTMLTextAreaElement>): string | undefined {
  if (isSeparatorKey(event)) return '<GS>';
  const { value, selectionStart } = event.currentTarget;
  const endsCode = selectionStart === value.length && /.$/.test(value);
  return event.key === 'Tab' && !event.shiftKey && endsCode ? '\n' : undefined;
}

interface Props {
  value?: string;
  error?: ReactNode;
  onChange(text: string): void;
}

export function LabelsField({ value, error, onChange }: Props): ReactNode {
  const t = useStrings(strings);

  function typeScannerKey(event: KeyboardEvent<HTMLTextAreaElement>): void {
    const text = textOfScannerKey(event);
    if (!text) return;
    event.preventDefault();
    const field = event.currentTarget;
    field.setRangeText(text, field.selectionStart, field.selectionEnd, 'end');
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
      onKeyDown={typeScannerKey}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}
