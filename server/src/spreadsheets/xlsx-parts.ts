import type { Column } from './table';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

/** Places in `cellXfs` below. */
export const styleOf = { number: 0, heading: 1, text: 2, power: 3, day: 4, instant: 5 };

const styles = `<styleSheet ${MAIN}>
<numFmts count="3"><numFmt numFmtId="164" formatCode="+0.00;-0.00"/><numFmt numFmtId="165" formatCode="dd/mm/yyyy"/>
<numFmt numFmtId="166" formatCode="dd/mm/yyyy hh:mm"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border/></borders><cellStyleXfs count="1"><xf/></cellStyleXfs>
<cellXfs count="6"><xf/><xf fontId="1" applyFont="1"/>
${[49, 164, 165, 166].map((format) => `<xf numFmtId="${format}" applyNumberFormat="1"/>`).join('')}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`;

// XML has no way to write most control characters, and one of them makes Excel refuse the whole file.
export const escapeXml = (text: string): string =>
  text.replace(/[&<>"\p{Cc}\uFFFE\uFFFF]/gu, (sign) => ('&<>"\t\n\r'.includes(sign) ? `&#${sign.charCodeAt(0)};` : ''));

/** The first row stays in view, and what is typed into a text column stays text. */
export function sheetStart(columns: Column[]): string {
  const widths = columns.map(({ heading, type }, index) => {
    const width = Math.max(heading.length + 3, type && type !== 'instant' ? 12 : 22);
    const style = type ? styleOf.number : styleOf.text;
    return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1" style="${style}"/>`;
  });
  return `${DECLARATION}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData>`;
}

export const SHEET_END = '</sheetData></worksheet>';

const relations = (targets: string[][]): string =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
    .map(([type, path], index) => `<Relationship Id="rId${index + 1}" Type="${RELATION}/${type}" Target="${path}"/>`)
    .join('')}</Relationships>`;

/** Every file of the workbook but its sheets, by path. */
export function workbookParts(title: string, sheetCount: number): [string, string][] {
  const numbers = Array.from({ length: sheetCount }, (_, index) => index + 1);
  const parts = [...numbers.map((number) => ['worksheet', `worksheets/sheet${number}.xml`]), ['styles', 'styles.xml']];
  const contentTypes = [...parts, ['sheet.main', 'workbook.xml']].map(
    ([type, path]) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  // Excel allows a sheet's name 31 characters, and none of these.
  const name = escapeXml(title.replace(/[\\/?*:[\]']/g, ' ').slice(0, 27));
  const sheets = numbers.map(
    (number) => `<sheet name="${name}${number > 1 ? ` ${number}` : ''}" sheetId="${number}" r:id="rId${number}"/>`,
  );

  return Object.entries({
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${contentTypes.join('')}</Types>`,
    '_rels/.rels': relations([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': relations(parts),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATION}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/styles.xml': styles,
  }).map(([path, xml]) => [path, DECLARATION + xml]);
}
