import { fieldErrorsIn, MAX_RETURN_LINES, returnLineInput, type Failure } from '@iol/contract';
import { judgeForReturn, needsReasonText, suggestReturnReason, type ReturnReason } from '@iol/domain';
import { useState } from 'react';
import { useToday, useWrite } from '../../api';
import { useLanguage } from '../../i18n';
import { useAppNavigation, useCollector, type Binding, type CollectedLine, type Collector } from '../../ui';

interface Why {
  reason?: ReturnReason;
  reasonText?: string;
}

interface Reasons {
  shared?: Why;
  own: Record<string, Why>;
}

export interface DraftLine extends CollectedLine {
  reason: Binding<ReturnReason>;
  reasonText: Binding<string>;
  /** Why the server refused this line. */
  problem?: string;
  /** Gives this line's reason to all, and to those scanned later. Absent when that would change no line. */
  shareReason?(): void;
}

interface ReturnDraft {
  collector: Collector;
  lines: DraftLine[];
  /** How many lines lack their reason, once the user has tried to send. */
  incomplete: number;
  isSending: boolean;
  failure: Failure | undefined;
  submit(): Promise<void>;
}

export function useReturnDraft(first?: CollectedLine['unit'], onSent?: () => void): ReturnDraft {
  const today = useToday();
  const error = fieldErrorsIn(useLanguage());
  const navigation = useAppNavigation();
  const collector = useCollector<Reasons>({
    id: 'return',
    details: { own: {} },
    first,
    judge: judgeForReturn,
    maxLines: MAX_RETURN_LINES,
  });
  const { shared, own } = collector.details;
  const write = useWrite('requestReturn', collector.sendKey);
  // By line and not by unit, so that a new quantity or a new scan clears the problem.
  const [problems, setProblems] = useState<Map<CollectedLine, string | undefined>>();
  const [submitCount, setSubmitCount] = useState(0);

  const drafts = collector.lines.map((line) => {
    const { unit, qty } = line;
    const why = own[unit.id] ?? shared ?? { reason: suggestReturnReason(unit, today) };
    const reasonText = needsReasonText(why.reason) ? why.reasonText : undefined;
    const given = { stockItemId: unit.id, qty, reason: why.reason, reasonText };
    return { unit, qty, why, problem: problems?.get(line), parsed: returnLineInput.safeParse(given, { error }) };
  });
  const valid = drafts.flatMap(({ parsed }) => parsed.data ?? []);

  const lines = drafts.map(({ unit, qty, why, problem, parsed }): DraftLine => {
    const bind = <Name extends keyof Why>(name: Name): Binding<NonNullable<Why[Name]>> => ({
      value: why[name] ?? undefined,
      error: problems && parsed.error?.issues.find(({ path }) => path[0] === name)?.message,
      submitCount,
      onChange: (value) => collector.setDetails({ shared, own: { ...own, [unit.id]: { ...why, [name]: value } } }),
    });
    const differs = drafts.some((other) => other.why.reason !== why.reason || other.why.reasonText !== why.reasonText);
    const shareReason = parsed.success && differs ? () => collector.setDetails({ shared: why, own: {} }) : undefined;
    return { unit, qty, reason: bind('reason'), reasonText: bind('reasonText'), problem, shareReason };
  });

  async function submit(): Promise<void> {
    setSubmitCount(submitCount + 1);
    setProblems(new Map());
    if (valid.length < drafts.length) return;
    const result = await write.run({ lines: valid });
    if (result.ok) {
      collector.forget();
      return onSent ? onSent() : navigation.replace('Return', result.value);
    }

    const problemAt = (index: number): string | undefined =>
      result.failure?.errors?.find(({ field }) => field === `lines.${index}`)?.message;
    setProblems(new Map(collector.lines.map((line, index) => [line, problemAt(index)])));
  }

  const incomplete = problems ? drafts.length - valid.length : 0;
  const isCorrected = write.failure?.code === 'not_returnable' && !lines.some((line) => line.problem);
  const failure = isCorrected ? undefined : write.failure;
  return { collector, lines, incomplete, isSending: write.isPending, failure, submit };
}
