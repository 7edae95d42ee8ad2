import { describeFailure, isUnreachable } from '@iol/contract';
import { nameUnit, readLabel } from '@iol/domain';
import type { ReactNode } from 'react';
import { useToday } from '../../api';
import { useCommonStrings, useLanguage, useStrings, useWords } from '../../i18n';
import { Button } from '../button';
import { Fill, Row } from '../layout';
import { Notice } from '../notice';
import { useLabelText } from '../use-label-text';
import { CandidateList } from './candidate-list';
import type { RefusedScan } from './collection';
import { collectorStrings } from './collector-strings';
import { Scanner } from './scanner';
import type { Collector } from './use-collector';

interface Props {
  collector: Collector;
  /** Says what cannot be done with a refused unit. Its status follows. */
  statusRefusal: string;
  /** While the lines are being sent, a box must not seem to join them. */
  paused?: boolean;
}

/** They stay until dismissed, because whoever scans a pile looks at the boxes and not at the screen. */
function RefusedScans({ collector: { refused, dismiss }, statusRefusal }: Props): ReactNode {
  const t = { ...useCommonStrings(), ...useStrings(collectorStrings) };
  const language = useLanguage();
  const words = useWords();
  const today = useToday();
  const labelText = useLabelText();
  const reasons = { ...words.reason, wrong_status: statusRefusal, full: t.full };

  function nameCode(code: string): string {
    const { text, readings } = readLabel(code, today);
    const { serial = null, lot = null } = readings[0] ?? {};
    return serial || lot ? nameUnit({ serial, lot }, language) : text;
  }

  function explain({ key, reason, unit }: RefusedScan): string {
    if (!unit) return `${reasons[reason]}\n${nameCode(key)}`;
    const status = reason === 'wrong_status' ? `: ${words.unitStatus[unit.status].toLowerCase()}` : '';
    return `${reasons[reason]}${status}\n${labelText(unit)}`;
  }

  if (refused.length === 0) return null;
  return (
    <>
      {refused.map((scan) => (
        <Notice key={scan.key} tone="red" message={explain(scan)} />
      ))}
      <Button look="plain" label={t.understood} onPress={() => dismiss(refused)} />
    </>
  );
}

function UncheckedScans({ unchecked, retry, dismiss }: Collector): ReactNode {
  const t = { ...useCommonStrings(), ...useStrings(collectorStrings) };
  const language = useLanguage();
  const last = unchecked.at(-1);
  if (!last) return null;
  const why = isUnreachable(last.failure) ? `${t.connectionNeeded}.` : describeFailure(last.failure, language);
  return (
    <>
      <Notice tone="red" message={`${t.unchecked(unchecked.length)} ${why}`} />
      <Row wrap>
        <Fill minWidth={160}>
          <Button look="secondary" label={t.tryAgain} onPress={retry} />
        </Fill>
        <Button look="plain" label={t.discard} onPress={() => dismiss(unchecked)} />
      </Row>
    </>
  );
}

/** The scanner, and below it every scan that did not become a line. The screen draws the lines. */
export function CollectingScanner({ collector, statusRefusal, paused }: Props): ReactNode {
  const t = { ...useCommonStrings(), ...useStrings(collectorStrings) };
  const { lines, checking, duplicate, choices, scan, pick } = collector;
  const prompt = lines.length > 0 ? t.next : t.first;
  return (
    <>
      {collector.isResumed && !collector.isEmpty && <Notice message={t.resumed} />}
      <Scanner prompt={checking.length > 0 ? t.checking : prompt} onScan={({ code }) => paused || scan(code)} />
      {duplicate && <Notice tone="amber" message={duplicate.serial ? t.duplicate(duplicate.serial) : t.duplicateLot} />}
      <RefusedScans collector={collector} statusRefusal={statusRefusal} />
      <UncheckedScans {...collector} />
      {choices[0] && (
        <>
          <CandidateList candidates={choices[0]} onPick={pick} />
          <Button look="plain" label={t.noneOfThese} onPress={() => pick(null)} />
        </>
      )}
    </>
  );
}
