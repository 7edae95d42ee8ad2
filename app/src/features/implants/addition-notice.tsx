import { describeKnownLens } from '@iol/domain';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { Notice } from '../../ui';
import { mishapStrings } from './mishap-strings';
import type { Addition } from './scan-flow';

/** Says what confirming a second lens does to the first. */
export function AdditionNotice({ surgeryId, addition }: { surgeryId: string; addition: Addition }): ReactNode {
  const says = useStrings(mishapStrings);
  const language = useLanguage();
  const usages = useRead('listUsages', addition.replacesImplantId ? { id: surgeryId } : null);
  if (!addition.replacesImplantId) return <Notice message={says.inAddition} />;

  const replaced = usages.data?.implants.find(({ id }) => id === addition.replacesImplantId);
  const name = replaced ? describeKnownLens(replaced.lens, language).title : says.previousLens;
  return <Notice tone="amber" message={says.inPlaceOf(name)} />;
}
