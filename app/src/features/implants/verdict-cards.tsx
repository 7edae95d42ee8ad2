import type { ScanCheck } from '@iol/contract';
import { colourOf, isOtherEye, type Unit, type Verdict } from '@iol/domain';
import type { ReactNode } from 'react';
import { useStrings, useWords } from '../../i18n';
import { SurgeryHeadingText, Text, useLabelText, VerdictCard, VerdictPart } from '../../ui';
import { mishapStrings } from './mishap-strings';
import { ScannedOptics } from './scanned-optics';
import { strings } from './strings';
import { useUnsentLenses } from './use-unsent-lenses';

function UnitLabel({ unit, check }: { unit: Unit; check: ScanCheck }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  return (
    <>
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
  const t = useStrings(strings);
  const isPlanUnsent = useUnsentLenses(check.surgery?.id).length > 0;
  const usual = useHeadlines(check, t.rightLens).map((headline) =>
    isPlanUnsent && headline === t.warning.plan_unconfirmed ? t.planUnsent : headline,
  );
  if (isHeldForOtherEye(check) && check.overridable.includes('reserved_elsewhere'))
    return [says.heldForOtherEye, ...usual.filter((headline) => headline !== reason.reserved_elsewhere)];
  return check.plannedForOtherEye ? [says.plannedForOtherEye, ...usual] : usual;
}

export function LensVerdict({ check, overrideReason }: { check: ScanCheck; overrideReason?: string }): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(mishapStrings);
  const { item, planned, heldFor } = check;
  const differs = check.overridable.includes('lens_differs');
  return (
    <VerdictCard colour={colourOf(check)} headlines={useLensHeadlines(check)}>
      {item && (
        <ScannedOptics optics={item.product} against={differs ? planned : null} hidesPlanned={Boolean(overrideReason)}>
          <UnitLabel unit={item} check={check} />
          {overrideReason ? <Text variant="label">{`${t.overridden}: ${overrideReason}`}</Text> : null}
        </ScannedOptics>
      )}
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
        <ScannedOptics optics={check.item.product}>
          <UnitLabel unit={check.item} check={check} />
        </ScannedOptics>
      )}
    </VerdictCard>
  );
}
