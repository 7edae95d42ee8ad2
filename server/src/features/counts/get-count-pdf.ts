import type { CountReport } from '@iol/contract';
import {
  byDifferenceKind,
  countWords,
  dayIn,
  describeAdjustment,
  describeCount,
  detailDifference,
  nameDifference,
  translations,
  unitWords,
  type ReportedDifference,
} from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { drawPdf, type Column } from '../../pdf';
import { accept, type ClientScope, type Scope } from '../../scope';
import { getCountReport } from './read-counts';

const strings = translations({
  es: {
    client: 'Centro',
    footer: 'Las unidades implantadas, recibidas o traspasadas durante el recuento no son diferencias.',
  },
  pt: {
    client: 'Instituição',
    footer: 'As unidades implantadas, recebidas ou transferidas durante a contagem não são diferenças.',
  },
});

export type CountedClient = Pick<ClientScope['client'], 'id' | 'name' | 'timeZone'>;

export async function drawCountReport(
  { language, settings }: Scope,
  client: CountedClient,
  report: CountReport,
): Answer<'getCountPdf'> {
  const { differences, closedAt } = report;
  const t = { ...countWords[language], ...strings[language] };

  const columns: Column<ReportedDifference>[] = [
    { heading: unitWords[language].product, text: (line) => nameDifference(line, language) },
    { heading: t.unit, text: (line) => detailDifference(line, language) },
    { heading: t.adjustment, text: (line) => describeAdjustment(line, language) || '—' },
  ];
  const body = await drawPdf(
    { language, issuer: settings.SUPPLIER_NAME, title: t.report, footer: t.footer },
    (page) => {
      page.facts([{ label: t.client, value: client.name }, ...describeCount(report, client.timeZone, language)]);
      if (differences.length === 0) page.heading(t.noDifferences);
      for (const { kind, qty, lines } of byDifferenceKind(differences)) {
        page.heading(`${t.kind[kind]} (${qty})`);
        page.table(columns, lines);
      }
    },
  );
  return accept({ fileName: `${t.count} ${dayIn(closedAt, client.timeZone)}.pdf`, body });
}

export async function getCountPdf(scope: ClientScope, { id }: Given<'getCountPdf'>): Answer<'getCountPdf'> {
  const report = await getCountReport(scope, { id });
  return report.ok ? drawCountReport(scope, scope.client, report.value) : report;
}
