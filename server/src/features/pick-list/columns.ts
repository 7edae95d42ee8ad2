import type { PlanLine, Surgery } from '@iol/contract';
import {
  countUnits,
  describePower,
  isExpired,
  nameUnit,
  needsConfirming,
  readinessOfLine,
  timeIn,
  words,
  type Day,
  type Language,
} from '@iol/domain';
import type { Column } from '../../pdf';
import type { ClientScope } from '../../scope';
import { injectorsOf, nameInjectors, type InjectorNeed, type StockedInjector } from './injector-needs';
import { strings } from './strings';

interface LensRow {
  surgery: Surgery;
  /** Absent for a surgery with no plan. */
  line?: PlanLine;
}

/** Each row repeats the patient and the eye, so that no page break parts a lens from them. */
export const lensRows = (surgeries: Surgery[]): LensRow[] =>
  surgeries.flatMap((surgery) =>
    surgery.plan.length > 0 ? surgery.plan.map((line) => ({ surgery, line })) : [{ surgery }],
  );

export function lensColumns(
  { language, client }: ClientScope,
  day: Day,
  stocked: StockedInjector[],
): Column<LensRow>[] {
  const t = strings[language];
  const { eye, productKind, reason } = words[language];

  function roleText({ role, product }: PlanLine): string {
    const injector = product.preloaded ? t.preloaded : `+ ${nameInjectors(injectorsOf(product, stocked))}`;
    return `${t.planRole[role]}\n${injector}`;
  }

  function stateText({ surgery, line }: LensRow): string {
    if (!line) return `⚠ ${t.readiness.no_lens}`;
    if (line.heldUnit?.recalled) return `⚠ ${reason.recalled}`;
    if (line.heldUnit && isExpired(line.heldUnit, day)) return `⚠ ${t.expiresBefore}`;
    return needsConfirming(surgery) ? `⚠ ${t.unconfirmed}` : t.readiness[readinessOfLine(line, day)];
  }

  const unitText = ({ heldUnit }: PlanLine): string =>
    heldUnit ? `☐ ${nameUnit(heldUnit, language)}\n${heldUnit.warehouseName}` : '—';

  return [
    {
      heading: t.when,
      width: 84,
      text: ({ surgery }) => `${timeIn(surgery.startsAt, client.timeZone)}\n${surgery.room}`,
    },
    {
      heading: t.patient,
      width: 156,
      style: 'strong',
      text: ({ surgery }) => `${surgery.patientRef}\n${eye[surgery.eye]}`,
    },
    {
      heading: productKind.lens,
      style: 'strong',
      text: ({ line }) => (line ? `${line.product.model}\n${describePower(line.product)}` : t.noPlan),
    },
    { heading: t.use, width: 112, text: ({ line }) => (line ? roleText(line) : '') },
    { heading: t.unit, width: 158, text: ({ line }) => (line ? unitText(line) : '') },
    { heading: t.state, width: 88, text: stateText },
  ];
}

export function injectorColumns(language: Language): Column<InjectorNeed>[] {
  const t = strings[language];
  const shelvesOf = ({ model, shelves }: StockedInjector): string[] =>
    shelves.map(({ qty, warehouseName }) => `${qty} × ${model} · ${warehouseName}`);

  function stockText({ injectors, surgeryIds }: InjectorNeed): string {
    const inStock = countUnits(injectors.flatMap(({ shelves }) => shelves));
    const warning = inStock < surgeryIds.size ? [`⚠ ${inStock > 0 ? t.tooFew : t.noneAvailable}`] : [];
    return [...injectors.flatMap(shelvesOf), ...warning].join('\n');
  }

  return [
    { heading: words[language].productKind.injector, text: ({ injectors }) => `☐ ${nameInjectors(injectors)}` },
    { heading: t.surgeriesNeeding, width: 80, text: ({ surgeryIds }) => String(surgeryIds.size) },
    { heading: t.available, text: stockText },
  ];
}
