import type { CatalogueEntry } from '@iol/contract';
import { formatPower } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { SelectField, type Binding, type Option } from '../../ui';
import { strings } from './strings';

const steps = ['model', 'dioptre', 'cylinder'] as const;
type Step = (typeof steps)[number];

const NONE = 'none';
const pathOf = (lens: CatalogueEntry): string[] => steps.map((step) => lens[step] ?? NONE);

/** Model, then dioptre, then cylinder for a toric lens, each with the units on the shelf. The value is a product's id. */
export function LensPicker({
  catalogue,
  value,
  onChange,
  error,
  submitCount,
}: Binding<string> & { catalogue: CatalogueEntry[] }): ReactNode {
  const t = useStrings(strings);
  const [unfinished, setUnfinished] = useState<string[]>([]);
  const chosen = catalogue.find(({ id }) => id === value);
  const path = chosen ? pathOf(chosen) : unfinished;

  const lensesAt = (choices: string[]): CatalogueEntry[] =>
    catalogue.filter(
      (lens) => lens.kind === 'lens' && choices.every((choice, index) => pathOf(lens)[index] === choice),
    );
  const isToric = (choices: string[]): boolean => lensesAt(choices.slice(0, 2)).some(({ cylinder }) => cylinder);

  function choose(choices: string[]): void {
    const isComplete = choices.length === (isToric(choices) ? 3 : 2);
    const [bestStocked] = lensesAt(choices).sort((one, other) => other.available - one.available);
    setUnfinished(choices);
    onChange(isComplete && bestStocked ? bestStocked.id : '');
  }

  function optionsFor(step: Step, before: string[]): Option[] {
    const stock = new Map<string, number>();
    for (const lens of lensesAt(before))
      stock.set(lens[step] ?? NONE, (stock.get(lens[step] ?? NONE) ?? 0) + lens.available);
    return [...stock].map(([choice, units]) => ({
      value: choice,
      label: step === 'model' ? choice : choice === NONE ? t.noCylinder : formatPower(choice),
      badge: units ? t.onShelf(units) : undefined,
    }));
  }

  return steps
    .slice(0, Math.min(path.length + 1, isToric(path) ? 3 : 2))
    .map((step, index) => (
      <SelectField
        key={step}
        label={t[step]}
        grid={step === 'dioptre'}
        options={optionsFor(step, path.slice(0, index))}
        value={path[index]}
        onChange={(choice) => choose([...path.slice(0, index), choice])}
        error={index === path.length ? error : undefined}
        submitCount={submitCount}
      />
    ));
}
