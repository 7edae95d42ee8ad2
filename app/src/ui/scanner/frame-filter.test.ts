import { createFrameFilter } from './frame-filter';

const [lens, injector] = ['lens', 'injector'].map((text) => ({ text, isMatrix: true }));
const barcode = { text: 'barcode', isMatrix: false };

test('a label still in view is read once, and again after it has been away', () => {
  const { see } = createFrameFilter();
  expect([0, 1000, 2000, 4000].map((now) => see([lens], now))).toEqual([['lens'], [], [], ['lens']]);
});

test("the DataMatrix wins over the box's barcode, also in a frame that misses it", () => {
  const { see } = createFrameFilter();
  expect([see([barcode, lens], 0), see([barcode], 100)]).toEqual([['lens'], []]);
});

test('two new labels are a crowd, and each is read when it is alone', () => {
  const { see } = createFrameFilter();
  expect([see([lens, injector], 0), see([injector], 100)]).toEqual([['lens', 'injector'], ['injector']]);
});

test('a label that was in view when the camera paused is not read when it resumes', () => {
  const { see, resume } = createFrameFilter();
  see([lens], 0);
  resume(60_000);
  expect(see([lens], 60_100)).toEqual([]);
});

test('when several labels are wanted, each one in a frame is read once', () => {
  const { see } = createFrameFilter({ several: true });
  const frame = ['A', 'B'].map((text) => ({ text, isMatrix: true }));
  expect([see(frame, 0), see(frame, 100)]).toEqual([['A', 'B'], []]);
});

test('a lens is not read beside a refused one that is still in view', () => {
  const { see } = createFrameFilter();
  const refused = { text: 'refused', isMatrix: true };
  const frames = [[refused], [refused, lens], [lens]];
  expect(frames.map((frame) => see(frame, 0, { alone: true }))).toEqual([['refused'], ['refused', 'lens'], ['lens']]);
});
