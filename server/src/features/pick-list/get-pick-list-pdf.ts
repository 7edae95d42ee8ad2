import { formatDay, formatInstant, words } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { drawPdf } from '../../pdf';
import { accept, refuse, type ClientScope } from '../../scope';
import { readSurgeons, readSurgeries } from '../surgeries';
import { injectorColumns, lensColumns, lensRows } from './columns';
import { injectorNeeds, readInjectors } from './injector-needs';
import { strings } from './strings';

export async function getPickListPdf(
  scope: ClientScope,
  { day, surgeonId }: Given<'getPickListPdf'>,
): Answer<'getPickListPdf'> {
  const { language, client, now } = scope;
  const [ofTheDay, surgeons] = await Promise.all([readSurgeries(scope, { from: day, to: day }), readSurgeons(scope)]);
  const surgeon = surgeons.find(({ id }) => id === surgeonId);
  if (surgeonId && !surgeon) return refuse('not_found');

  const surgeries = ofTheDay.filter(
    (surgery) => surgery.status === 'scheduled' && (!surgeonId || surgery.surgeonId === surgeonId),
  );
  const injectors = await readInjectors(scope, surgeries, day);
  const needs = injectorNeeds(surgeries, injectors);

  const t = strings[language];
  const title = `${t.pickList} · ${formatDay(day)}`;
  const footer = t.footer(formatInstant(now, client.timeZone));
  const body = await drawPdf({ language, issuer: client.name, title, footer, layout: 'landscape' }, (page) => {
    page.facts([
      { label: t.surgeries, value: String(surgeries.length) },
      { label: words[language].role.surgeon, value: surgeon?.fullName },
    ]);
    page.table(lensColumns(scope, day, injectors), lensRows(surgeries));
    if (needs.length > 0) page.heading(t.injectors);
    page.table(injectorColumns(language), needs);
  });
  return accept({ fileName: `${t.pickList}-${day}.pdf`, body });
}
