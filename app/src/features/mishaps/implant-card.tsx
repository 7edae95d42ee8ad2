import type { ImplantUsage, Surgery } from '@iol/contract';
import { describeProduct, nameUnit } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useLanguage, useStrings, useWords } from '../../i18n';
import { Detail, Notice } from '../../ui';
import { Corrections } from './corrections';
import { strings } from './strings';
import { UsageCard, useLensText, useSignature } from './usage-card';

const tones = { live: 'green', void: 'neutral', explanted: 'amber' } as const;

function ReportDetails({ implant: { report, reportText, reportedCode, lens } }: { implant: ImplantUsage }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  if (!report) return null;
  return (
    <>
      <Notice tone={report.status === 'waiting' ? 'amber' : 'neutral'} message={t.reported[report.status]} />
      <Detail label={`${words.productKind[report.about]}: ${words.reason[report.reason]}`} value={reportText} />
      {!lens.serial && <Detail label={t.scannedCode} value={reportedCode} />}
    </>
  );
}

interface Props {
  surgery: Surgery;
  implant: ImplantUsage;
  /** The implants beside it, of which it may replace one. */
  among: ImplantUsage[];
}

export function ImplantCard({ surgery, implant, among }: Props): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const language = useLanguage();
  const [lensText, sign] = [useLensText(), useSignature()];
  const [isCorrecting, setCorrecting] = useState(false);
  const { status, injector, endedAt, overrides } = implant;
  const replaced = among.find(({ id }) => id === implant.replacesId);
  const correction = {
    label: implant.surgeryId === surgery.id ? t.correct : t.explantOrReplace,
    onPress: () => setCorrecting(true),
  };
  return (
    <UsageCard
      {...lensText(implant)}
      signature={sign(implant.implantedAt, implant.scannedByName)}
      status={{ label: t.status[status], tone: tones[status] }}
      note={implant.note}
      correction={status === 'live' && surgery.status !== 'cancelled' && correction}
    >
      {injector && (
        <Detail
          label={words.productKind.injector}
          value={`${describeProduct(injector.product)} · ${nameUnit(injector, language)}`}
        />
      )}
      {overrides.map((reason) => (
        <Detail key={reason} label={words.reason[reason]} value={implant.overrideReason} />
      ))}
      <ReportDetails implant={implant} />
      <Detail label={t.movedBy} value={implant.movedByName} />
      {replaced && <Detail label={t.replaces} value={Object.values(lensText(replaced)).filter(Boolean).join(' · ')} />}
      {status !== 'live' && endedAt && (
        <Detail
          label={`${t.ended[status]} · ${sign(endedAt, implant.endedByName)}`}
          value={implant.endReason ?? t.replaced}
        />
      )}
      {isCorrecting && <Corrections surgeryId={surgery.id} implant={implant} onClose={() => setCorrecting(false)} />}
    </UsageCard>
  );
}
