import { matchReceipt } from './receipt';

const lens = (serial, outcome = 'in_transit') => ({ gtin: '1', serial, lot: null, outcome });
const cartridge = { gtin: '2', serial: null, lot: 'L1', outcome: 'in_transit' };
const box = (line, fields) => ({ ...line, qty: 1, damaged: 0, ...fields });

test('a serial of another product is unexpected, and leaves the line short', () => {
  expect(matchReceipt([lens('A')], [box(lens('A'), { gtin: '9' })])).toMatchObject({
    received: [],
    rest: [{ serial: 'A' }],
    unexpected: [{ gtin: '9', qty: 1 }],
  });
});

test('a lot is matched by quantity in any case, and its surplus is unexpected', () => {
  expect(matchReceipt([cartridge, cartridge], [box(cartridge, { lot: 'l1', qty: 5, damaged: 1 })])).toMatchObject({
    received: [cartridge],
    damaged: [cartridge],
    unexpected: [{ qty: 3 }],
  });
});

test('a box received before is ignored, and one given up for lost is unexpected', () => {
  const lines = [lens('A', 'received'), lens('B', 'missing')];
  expect(matchReceipt(lines, [box(lines[0]), box(lines[1])])).toMatchObject({
    received: [],
    unexpected: [{ serial: 'B' }],
  });
});
