import type { RegisteredDevice, RegisterEntry } from '@iol/contract';
import {
  dayIn,
  describeProduct,
  formatDay,
  formatInstant,
  registerWords,
  unitWords,
  words,
  writeElementString,
  writeUdi,
  type Language,
} from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { drawPdf, type Page } from '../../pdf';
import { accept, type ClientScope } from '../../scope';
import { getRegisterEntry } from './search-register';
import { strings } from './strings';

function drawDevice(page: Page, device: RegisteredDevice, language: Language): void {
  const t = { ...registerWords[language], ...unitWords[language] };
  const { product, gtin, serial, lot, expiry } = device;
  page.heading(product ? `${words[language].productKind[product.kind]}: ${describeProduct(product)}` : t.unknownLens);
  page.facts([
    { label: t.serial, value: serial },
    { label: t.lot, value: lot },
    { label: t.expiry, value: expiry && formatDay(expiry) },
    { label: 'GTIN', value: gtin },
  ]);
  if (gtin) page.dataMatrix(writeElementString({ ...device, gtin }), `${t.udi}\n${writeUdi({ ...device, gtin })}`);
}

function drawRecord({ language, client }: ClientScope, entry: RegisterEntry): Promise<Uint8Array> {
  const t = { ...registerWords[language], ...strings[language] };
  const { eye, role, reason } = words[language];
  const { state, surgery, endedAt, reportReason } = entry;
  const stamp = state === 'implanted' ? undefined : t.state[state].toUpperCase();
  return drawPdf({ language, issuer: client.name, title: t.record, stamp, footer: t.disclaimer }, (page) => {
    page.facts([
      { label: t.patient, value: surgery.patientRef },
      { label: t.eye, value: eye[surgery.eye] },
      { label: t.implantedAt, value: formatInstant(entry.implantedAt, client.timeZone) },
      { label: t.room, value: surgery.room },
      { label: role.surgeon, value: entry.surgeonName },
      { label: t.scannedBy, value: entry.scannedByName },
      { label: t.deliveryNote, value: entry.deliveryNote?.number },
      { label: t.reportReason, value: reportReason && reason[reportReason] },
      {
        label: state === 'void' ? t.ending.void : t.ending.explanted,
        value: endedAt && [formatInstant(endedAt, client.timeZone), entry.endedByName].filter(Boolean).join(' · '),
      },
    ]);
    drawDevice(page, entry.lens, language);
    page.facts([{ label: t.lensCode, value: entry.lensCode }]);
    if (entry.injector) drawDevice(page, entry.injector, language);
    page.facts([{ label: t.injectorCode, value: entry.injectorCode }]);
  });
}

export async function getImplantRecordPdf(
  scope: ClientScope,
  input: Given<'getImplantRecordPdf'>,
): Answer<'getImplantRecordPdf'> {
  const entry = await getRegisterEntry(scope, input);
  if (!entry.ok) return entry;

  // A file's name stays in download lists, so it never holds the patient's reference.
  const name = entry.value.lens.serial ?? dayIn(entry.value.implantedAt, scope.client.timeZone);
  const fileName = `${registerWords[scope.language].record}-${name}.pdf`;
  return accept({ fileName, body: await drawRecord(scope, entry.value) });
}
