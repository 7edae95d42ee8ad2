import { ApiError } from '@iol/contract';
import { createCollector } from './collector';

const unit = (id, fields) => ({ id, gtin: '09521234000006', serial: id, lot: null, status: 'in_stock', ...fields });
const found = (item) => ({ reason: null, item, candidates: [] });

function collect(identify, maxLines = 100, kept) {
  const signals = [];
  const judge = ({ status }) => (status === 'in_stock' ? 'green' : 'red');
  const outside = { kept, identify, newId: () => crypto.randomUUID(), signal: (each) => signals.push(each) };
  const { actions, read } = createCollector({ maxLines, judge }, outside);
  return { ...actions, read, signals, ids: () => read().lines.map((line) => line.unit.id) };
}

test('a burst of scans answered in reverse keeps every unit, in order, with one vibration each', async () => {
  const replies = [];
  const collector = collect((code) => new Promise((resolve) => replies.unshift(() => resolve(found(unit(code))))));
  const codes = Array.from({ length: 50 }, (_, index) => `S${index}`);

  const scans = [...codes, 'S0'].map(collector.scan);
  expect(collector.read().checking).toHaveLength(51);
  for (const reply of replies) reply();
  await Promise.all(scans);

  expect(collector.ids().reverse()).toEqual(codes);
  expect(collector.signals).toEqual([...codes.map(() => 'green'), 'amber']);
  expect(collector.read()).toMatchObject({ checking: [], duplicate: { id: 'S0' } });
});

test('a scan made with no connection is kept for another try', async () => {
  const identify = jest.fn(async (code) => found(unit(code))).mockRejectedValueOnce(new ApiError({ code: 'offline' }));
  const collector = collect(identify);

  await Promise.all(['A', 'B'].map(collector.scan));
  expect(collector.read().unchecked).toMatchObject([{ code: 'A' }]);
  await collector.retry();

  expect(collector.ids()).toEqual(['A', 'B']);
  expect(collector.read().unchecked).toEqual([]);
});

test('refusals outlast later scans, and none of them becomes a line', async () => {
  const answers = {
    used: found(unit('used', { status: 'implanted' })),
    relabelled: { ...found(unit('relabelled')), reason: 'label_mismatch' },
  };
  const collector = collect(async (code) => answers[code] ?? found(unit(code)), 1);

  await Promise.all(['used', 'used', 'relabelled', 'A', 'B'].map(collector.scan));

  expect(collector.ids()).toEqual(['A']);
  expect(collector.read().refused.map(({ reason }) => reason)).toEqual(['full', 'label_mismatch', 'wrong_status']);
});

test('two units of one lot share a line', async () => {
  const collector = collect(async (code) => found(unit(code, { serial: null, lot: 'L1' })));
  await Promise.all(['A', 'B'].map(collector.scan));
  expect(collector.ids()).toEqual(['A']);
});

test("each 1D code waits for a pick, or for its box's DataMatrix", async () => {
  const candidates = [unit('A'), unit('B')];
  const collector = collect(async (code) =>
    code === '1D' ? { reason: 'ambiguous', item: null, candidates } : found(unit(code)),
  );

  await Promise.all(['1D', '1D', 'C'].map(collector.scan));
  expect(collector.read().choices).toHaveLength(2);
  collector.pick(candidates[1]);
  await collector.scan('A');

  expect(collector.ids()).toEqual(['A', 'B', 'C']);
  expect(collector.read().choices).toEqual([]);
});

test('a listed box that comes back into view does not answer for another', async () => {
  const ambiguous = { reason: 'ambiguous', item: null, candidates: [unit('A'), unit('B')] };
  const collector = collect(async (code) => (code === '1D' ? ambiguous : found(unit(code))));
  await Promise.all(['A', '1D', 'A'].map(collector.scan));
  expect(collector.read().choices).toHaveLength(1);
});

test('a restart keeps the lines, their details and their key, and a code that was being checked', async () => {
  const before = collect((code) => (code === 'B' ? new Promise(() => {}) : Promise.resolve(found(unit(code)))));
  await before.scan('A');
  before.setDetails({ A: 'expired' });
  void before.scan('B');
  const { sendKey } = before.read();

  const after = collect(async (code) => found(unit(code)), 100, JSON.parse(JSON.stringify(before.read())));
  expect(after.read()).toMatchObject({ sendKey, details: { A: 'expired' }, unchecked: [{ code: 'B' }], checking: [] });
  await after.retry();

  expect(after.ids()).toEqual(['B', 'A']);
  expect(after.read().sendKey).toBe(sendKey);

  for (const line of after.read().lines) after.remove(line.unit);
  expect(after.read().sendKey).not.toBe(sendKey);
});
