import { readLabel } from '../labels/read-label';
import { keyOfBox } from '../shipping';
import { lookUpAmong } from './scans';
import { takeScan } from './take-scan';

const gtin = '09506000134352';
const box = (serial, lot) => ({ id: serial ?? lot, gtin, serial, lot, expiry: '2030-05-31', status: 'in_stock' });
const [first, second, cartridges] = [box('SN1', 'L1'), box('SN2', 'L1'), box(null, 'C9')];
const lookUp = lookUpAmong([first, second, cartridges]);

function take(code, counted = []) {
  const label = readLabel(code, '2027-01-01');
  return takeScan(label, lookUp(label), (key) => counted.map(keyOfBox).includes(key));
}

test.each([`\u001d01${gtin}1730053110L1\u001d21SN1`, `]d201${gtin}1730053110L121SN1`, `(01)${gtin}(21)SN1`, 'sn1'])(
  '%j is the same box, and counts once',
  (code) => {
    expect(take(code)).toEqual({ outcome: 'counted', box: keyOfBox(first) });
    expect(take(code, [first]).outcome).toBe('repeat');
  },
);

test('a lot with no serials is one box', () => {
  expect(take(`01${gtin}10C9`)).toEqual({ outcome: 'counted', box: keyOfBox(cartridges) });
});

test('a partial code offers only the boxes not counted yet', () => {
  expect(take(`01${gtin}10L1`, [first])).toEqual({ outcome: 'choose', candidates: [second] });
  expect(take(`01${gtin}10L1`, [first, second]).outcome).toBe('repeat');
});

test('a box that is not expected is kept, but a code that names no box is not', () => {
  expect(take(`01${gtin}21OTHER`)).toEqual({ outcome: 'unlisted', box: keyOfBox(box('OTHER', null)) });
  expect(take('4006381333931').outcome).toBe('unreadable');
  expect(take('no es un código').outcome).toBe('unreadable');
});
