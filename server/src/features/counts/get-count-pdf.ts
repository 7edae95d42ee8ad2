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
import { accept, type ClientScope } from '../../scope';
import { getCountReport } from './read-counts';

const strings = translations({
  es: {
    client: 'Centro',
    unit: 'Unidad',
    adjustment: 'Ajuste',
    footer: 'Las unidades implantadas, recibidas o traspasadas durante el recuento no son diferencias.',
  },
  pt: {
    client: 'Instituição',
    unit: 'Unidade',
    adjustment: 'Acerto',
    footer: 'As unidades implantadas, recebidas ou transferidas durante a contagem não são diferenças.',
  },
});

export async function getCountPdf(scope: ClientScope, { id }: Given<'getCountPdf'>): Answer<'getCountPdf'> {
  const report = await getCountReport(scope, { id });
  if (!report.ok) return report;
  const { language, client, settings } = scope;
  const { differences, closedAt } = report.value;
  const t = { ...countWords[language], ...strings[language] };

  const columns: Column<ReportedDifference>[] = [
    { heading: unitWords[language].product, text: (line) => nameDifference(line, language) },
    { heading: t.unit, text: (line) => detailDifference(line, language) },
    { heading: t.adjustment, text: (line) => describeAdjustment(line, language) || '—' },
  ];
  const body = await drawPdf(
    { language, issuer: settings.SUPPLIER_NAME, title: t.report, footer: t.footer },
    (page) => {
      page.facts([{ label: t.client, value: client.name }, ...describeCount(report.value, client.timeZone, language)]);
      if (differences.length === 0) page.heading(t.noDifferences);
      for (const { kind, qty, lines } of byDifferenceKind(differences)) {
        page.heading(`${t.kind[kind]} (${qty})`);
        page.table(columns, lines);
      }
    },
  );
  return accept({ fileName: `${t.count} ${dayIn(closedAt, client.timeZone)}.pdf`, body });
}
