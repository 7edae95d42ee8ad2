import type { ScanCheck } from '@iol/contract';
import {
  colourOf,
  formatCylinder,
  formatPower,
  isOtherEye,
  opticalDifferences,
  type Optics,
  type Unit,
  type Verdict,
} from '@iol/domain';
import type { ReactNode } from 'react';
import { useStrings, useWords } from '../../i18n';
import { SurgeryHeadingText, Text, useLabelText, VerdictCard, VerdictPart } from '../../ui';
import { mishapStrings } from './mishap-strings';
import { strings } from './strings';

export function OpticsText({ optics, wrong = [] }: { optics: Optics; wrong?: (keyof Optics)[] }): ReactNode {
  const colourFor = (part: keyof Optics): 'red' | 'ink' => (wrong.includes(part) ? 'red' : 'ink');
  const cylinder = formatCylinder(optics.cylinder);
  return (
    <>
      <Text variant="strong" colour={colourFor('model')}>
        {optics.model}
      </Text>
      {optics.dioptre !== null && (
        <Text variant="power" colour={colourFor('dioptre')}>
          {formatPower(optics.dioptre)}
        </Text>
      )}
      {cylinder ? (
        <Text variant="title" colour={colourFor('cylinder')}>
          {cylinder}
        </Text>
      ) : null}
    </>
  );
}

export function PlannedPart({ planned }: { planned: Optics }): ReactNode {
  return (
    <VerdictPart>
      <Text variant="caption">{useStrings(strings).planned}</Text>
      <OpticsText optics={planned} />
    </VerdictPart>
  );
}

function UnitText({ unit, check, wrong }: { unit: Unit; check: ScanCheck; wrong?: (keyof Optics)[] }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  return (
    <>
      <OpticsText optics={unit.product} wrong={wrong} />
      <Text variant="caption">{useLabelText()(unit)}</Text>
      {check.reason === 'already_used' && <Text variant="label">{t.recordedAs(words.unitStatus[unit.status])}</Text>}
    </>
  );
}

export function useHeadlines(check: Verdict, whenGreen: string): string[] {
  const t = useStrings(strings);
  const words = useWords();
  if (check.reason) return [...new Set([check.reason, ...check.overridable])].map((reason) => words.reason[reason]);
  return check.warnings.length > 0 ? check.warnings.map((warning) => t.warning[warning]) : [whenGreen];
}

const isHeldForOtherEye = ({ heldFor, surgery }: ScanCheck): boolean =>
  Boolean(heldFor && surgery && isOtherEye(heldFor, surgery));

/** Swapping the lenses of one patient's two eyes is the likeliest mistake, so it is named first. */
function useLensHeadlines(check: ScanCheck): string[] {
  const says = useStrings(mishapStrings);
  const { reason } = useWords();
  const usual = useHeadlines(check, useStrings(strings).rightLens);
  if (isHeldForOtherEye(check) && check.overridable.includes('reserved_elsewhere'))
    return [says.heldForOtherEye, ...usual.filter((headline) => headline !== reason.reserved_elsewhere)];
  return check.plannedForOtherEye ? [says.plannedForOtherEye, ...usual] : usual;
}

export function LensVerdict({ check, overrideReason }: { check: ScanCheck; overrideReason?: string }): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(mishapStrings);
  const { item, planned, heldFor } = check;
  const differences =
    item && planned && check.overridable.includes('lens_differs') ? opticalDifferences(item.product, planned) : [];
  return (
    <VerdictCard colour={colourOf(check)} headlines={useLensHeadlines(check)}>
      {item && (
        <VerdictPart>
          {differences.length > 0 && (
            <Text variant="caption">{`${t.scanned} · ${t.differsIn(differences.map((part) => t.optics[part]).join(', '))}`}</Text>
          )}
          <UnitText unit={item} check={check} wrong={differences} />
          {overrideReason ? <Text variant="label">{`${t.overridden}: ${overrideReason}`}</Text> : null}
        </VerdictPart>
      )}
      {planned && differences.length > 0 && !overrideReason && <PlannedPart planned={planned} />}
      {heldFor && (
        <VerdictPart>
          <Text variant="label">{check.ok && isHeldForOtherEye(check) ? says.heldForOtherEye : t.heldFor}</Text>
          <SurgeryHeadingText surgery={heldFor} />
        </VerdictPart>
      )}
    </VerdictCard>
  );
}

export function InjectorVerdict({ check }: { check: ScanCheck }): ReactNode {
  return (
    <VerdictCard colour={colourOf(check)} headlines={useHeadlines(check, useStrings(strings).rightInjector)}>
      {check.item && (
        <VerdictPart>
          <UnitText unit={check.item} check={check} />
        </VerdictPart>
      )}
    </VerdictCard>
  );
}
