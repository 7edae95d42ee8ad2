import { plusDays } from '@iol/domain';
import { buildClinic, buildProduct } from '../../../../test/support/clinic';
import { scanOf, startCount, summaryOf } from '../../../../test/support/counts';
import { takeMail } from '../../../../test/support/mail';
import { pdfText } from '../../../../test/support/pdf';
import { serverForFile } from '../../../../test/support/server';
import { addMember, recallSerials, stockMany } from '../../../../test/support/shelf';

const server = serverForFile();

const twoWarehouses = () => buildClinic(server, { warehouses: ['Quirófano', 'Central'] });
const lose = ({ rep }, { id }, qty = 1) =>
  rep.call('adjustStock', { lines: [{ stockItemId: id, qty }], finding: 'missing', comment: 'No está' });
const transfer = ({ rep }, { id }, toWarehouseId, qty = 1) =>
  rep.call('transferStock', { lines: [{ stockItemId: id, qty }], toWarehouseId });

async function stockLot(clinic, qty) {
  await stockMany(server, clinic, clinic.injectorProduct, qty - 1, () => ({ lot: 'L_7' }));
  return clinic.stock(clinic.injectorProduct, { serial: null, lot: 'L_7' });
}

test('every kind of difference is reviewed, booked where it can be, reported and mailed', async () => {
  const [clinic, other] = [await twoWarehouses(), await buildClinic(server)];
  const { stock, lensProduct, rep, warehouseIds } = clinic;
  const [fine, absent, lost, recalled, relabelled] = await Promise.all([1, 2, 3, 4, 5].map(() => stock()));
  const misplaced = await stock(lensProduct, { warehouseId: warehouseIds[1] });
  const travelling = await stock(lensProduct, { status: 'in_transit' });
  const expired = await stock(lensProduct, { expiry: plusDays(clinic.today(), -1) });
  const foreign = await other.stock();
  const { lens: implanted, confirmation } = await clinic.prepareImplant();
  await clinic.nurse.call('confirmImplant', confirmation);
  await lose(clinic, lost);
  await recallSerials(server, lensProduct, [recalled.serial]);

  const seen = [fine, lost, recalled, misplaced, travelling, expired, foreign, implanted];
  const count = await startCount(clinic, [...seen, { ...relabelled, expiry: plusDays(relabelled.expiry, 1) }]);
  await rep.call('saveCountScans', {
    id: count.id,
    scans: [{ ...scanOf(fine), box: 'serial NHC-77', code: 'NHC-77' }],
  });
  const review = await count.review();
  const planted = { missing: absent, found: lost, elsewhere: misplaced, unexpected: travelling, unknown: foreign };
  const all = Object.entries({ ...planted, implanted, recalled, expired, mislabelled: relabelled });
  expect(summaryOf(review)).toEqual([...all.map(([kind, unit]) => `${kind} ${unit.serial}`), 'unknown NHC-77'].sort());
  expect(review).toMatchObject({ expected: 5, counted: 4 });
  expect(review.differences.find(({ serial }) => serial === foreign.serial)).toMatchObject({
    product: { model: foreign.product.model },
    status: null,
    otherWarehouse: null,
  });

  expect(await rep.refusal('closeCount', await count.closing(' '))).toBe('invalid_input');
  const adjustments = review.differences.map(({ key, qty, kind }) => ({
    comment: `Por ${kind}`,
    lines: [{ key, qty }],
  }));
  await rep.call('closeCount', { id: count.id, adjustments });

  const statuses = await Promise.all([absent, lost, travelling, implanted].map(clinic.statusOf));
  expect(statuses).toEqual(['missing', 'in_stock', 'in_transit', 'implanted']);
  const moved = await rep.call('getUnit', { id: misplaced.id });
  expect([moved.warehouseId, moved.history[0].comment]).toEqual([warehouseIds[0], 'Por elsewhere']);
  expect(await pdfText(await clinic.manager.call('getCountPdf', { id: count.id }))).toContain(
    `Serie ${absent.serial} Ajustada: Por missing`,
  );
  const { text } = await takeMail(server, clinic.specialistEmail, /recuento/);
  expect(text.match(/SN\d+|NHC/g)).toEqual([foreign, implanted, recalled, relabelled].map(({ serial }) => serial));
});

test.each([true, false])(
  'units implanted, received or moved meanwhile are no difference (scanned: %s)',
  async (scanned) => {
    const [clinic, other] = [await twoWarehouses(), await buildClinic(server)];
    await addMember(server, other, clinic.rep, 'rep');
    const { lens, injector, confirmation } = await clinic.prepareImplant();
    const [moved, given] = [await clinic.stock(), await clinic.stock()];
    const count = await startCount(clinic);

    await clinic.nurse.call('confirmImplant', confirmation);
    await transfer(clinic, moved, clinic.warehouseIds[1]);
    await transfer(clinic, given, other.warehouseIds[0]);
    const received = await clinic.stock();
    if (scanned) await count.scan(lens, injector, moved, given, received);

    expect(summaryOf(await count.review())).toEqual([]);
  },
);

test('a lot differs only by what no use or transfer during the count can explain', async () => {
  const [clinic, other] = [await buildClinic(server), await buildClinic(server)];
  await addMember(server, other, clinic.rep, 'rep');
  const lot = await stockLot(clinic, 11);
  await lose(clinic, lot);
  const [lens, surgery] = [await clinic.stock(), await clinic.schedule()];
  const count = await startCount(clinic);
  const implant = { surgeryId: surgery.id, lensItemId: lens.id, injectorItemId: lot.id, restock: false };
  expect(await clinic.nurse.call('confirmImplant', implant)).toMatchObject({ ok: true });
  await transfer(clinic, lot, other.warehouseIds[0], 2);

  const seeing = (qty) =>
    count
      .scan({ ...lot, qty })
      .then(count.review)
      .then(summaryOf);
  expect(await seeing(5)).toEqual(['missing 2 × L_7']);
  expect(await seeing(7)).toEqual([]);
  expect(await seeing(10)).toEqual([]);
  expect(await seeing(13)).toEqual(['found 1 × L_7', 'unknown 2 × L_7']);
});

test('closing books only what the rep saw and still holds', async () => {
  const clinic = await buildClinic(server);
  const { lens, injector, confirmation } = await clinic.prepareImplant();
  const lot = await stockLot(clinic, 5);
  const count = await startCount(clinic, [injector, { ...lot, qty: 4 }]);
  const closing = await count.closing('Falta');

  await clinic.nurse.call('confirmImplant', confirmation);
  await count.scan({ ...lot, qty: 2 });
  await clinic.rep.call('closeCount', closing);

  expect(await clinic.statusOf(lens)).toBe('implanted');
  expect((await clinic.nurse.call('getCountReport', { id: count.id })).differences).toMatchObject([
    { kind: 'missing', lot: 'L_7', qty: 1, comment: 'Falta' },
    { kind: 'missing', lot: 'L_7', qty: 2, comment: null },
  ]);
});

test('of a closing and an implant at the same moment, exactly one takes the lens', async () => {
  const clinic = await buildClinic(server);
  for (let round = 0; round < 5; round++) {
    const { lens, injector, confirmation } = await clinic.prepareImplant();
    const closing = await (await startCount(clinic, [injector])).closing();
    const [, { ok }] = await Promise.all([
      clinic.rep.call('closeCount', closing),
      clinic.nurse.call('confirmImplant', confirmation),
    ]);

    const report = await clinic.rep.call('getCountReport', { id: closing.id });
    expect(await clinic.statusOf(lens)).toBe(ok ? 'implanted' : 'missing');
    expect(summaryOf(report).includes(`missing ${lens.serial}`)).toBe(!ok);
  }
});

test('a count of some models leaves the others alone', async () => {
  const clinic = await buildClinic(server);
  const another = await buildProduct(server);
  const [wanted, scanned] = [await clinic.stock(), await clinic.stock(another), await clinic.stock(another)];
  const count = await startCount(clinic, [scanned], [clinic.lensProduct.model]);

  const { products } = await clinic.rep.call('getCountSheet', { id: count.id });
  expect(products).toMatchObject([{ boxes: [{ serial: wanted.serial }] }]);
  expect(summaryOf(await count.review())).toEqual([`missing ${wanted.serial}`]);
});

test('a batch that arrives late does not bring back an undone scan', async () => {
  const clinic = await buildClinic(server);
  const lens = await clinic.stock();
  const count = await startCount(clinic, [{ ...lens, qty: 0 }]);
  const late = scanOf(lens, '2020-01-01T00:00:00Z');
  await clinic.rep.call('saveCountScans', { id: count.id, scans: [late, late] });
  expect(summaryOf(await count.review())).toEqual([`missing ${lens.serial}`]);
});

test('a warehouse has one open count, and an abandoned one books nothing and is hidden from the clinic', async () => {
  const { rep, manager, stock, statusOf, warehouseIds } = await buildClinic(server);
  const lens = await stock();
  const start = () => rep.refusal('startCount', { warehouseId: warehouseIds[0] });
  expect((await Promise.all([start(), start()])).sort()).toEqual(['count_already_open', undefined]);

  const [{ id }] = (await rep.call('listCounts')).items;
  await rep.call('abandonCount', { id });
  expect(await rep.refusal('closeCount', { id, adjustments: [] })).toBe('count_ended');
  expect(await rep.refusal('saveCountScans', { id, scans: [scanOf(lens)] })).toBe('count_ended');
  expect([await statusOf(lens), await start()]).toEqual(['in_stock', undefined]);

  const [latest] = (await rep.call('listCounts')).items;
  expect((await rep.call('listCounts', { after: latest.id })).items).toMatchObject([{ id, status: 'abandoned' }]);
  expect((await manager.call('listCounts')).items).toEqual([]);
});
