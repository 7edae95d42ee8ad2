import { importChoicesIn, otherWordsFor, type ChoiceColumn } from '@iol/domain';
import { cellFaults, Unreadable } from '../faults';
import type { Cell } from '../table/table';
import { fold, readText } from './text';

/** Reads a value by its own name or by a word for it in either language. */
export function choiceOf(column: ChoiceColumn): (cell: Cell) => string {
  const [es, pt] = [importChoicesIn('es')[column], importChoicesIn('pt')[column]];
  const byWord = new Map<string, string>();
  for (const [value, word] of [es, pt].flatMap((choices) => Object.entries(choices))) {
    for (const each of [value, word, ...(otherWordsFor[value] ?? [])]) byWord.set(fold(each), value);
  }
  const fault = cellFaults.notAChoice({ es: Object.values(es).join(', '), pt: Object.values(pt).join(', ') });

  return (cell) => {
    const value = byWord.get(fold(readText(cell)));
    if (!value) throw new Unreadable(fault);
    return value;
  };
}

const readAnswer = choiceOf('preloaded');
export const readYesNo = (cell: Cell): boolean => readAnswer(cell) === 'true';
