import type { ReportedImplant } from '@iol/contract';
import { describeKnownLens } from '@iol/domain';
import { Badge, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLanguage, useStrings, useWords } from '../../i18n';
import { Signed } from '../../ui';
import { UnitLink } from '../stock';
import { strings } from './strings';

export function ReportedLens({ lens }: { lens: ReportedImplant['lens'] }): ReactNode {
  const t = useStrings(strings);
  const { title, label } = describeKnownLens(lens, useLanguage());
  const { stockItemId: id, product } = lens;
  if (id && product) return <UnitLink unit={{ ...lens, id, product }} />;
  return (
    <>
      <Text inherit fw={600}>
        {title}
      </Text>
      <Text inherit>{label}</Text>
      <Badge color="yellow">{t.noUnit}</Badge>
    </>
  );
}

export function FailedCheck({ implant: { report, injector } }: { implant: ReportedImplant }): ReactNode {
  const words = useWords();
  return (
    <>
      <Text inherit>{`${words.productKind[report.about]}: ${words.reason[report.reason]}`}</Text>
      {injector && <UnitLink unit={{ ...injector, id: injector.stockItemId }} />}
    </>
  );
}

export function Outcome({ implant }: { implant: ReportedImplant }): ReactNode {
  const t = useStrings(strings);
  return (
    <>
      <Text inherit fw={600}>
        {implant.deliveryNoteNumber ?? t.withoutNote}
      </Text>
      {implant.isVoid && <Badge color="gray">{t.void}</Badge>}
      {implant.settledAt && <Signed at={implant.settledAt} by={implant.settledByName} />}
    </>
  );
}
