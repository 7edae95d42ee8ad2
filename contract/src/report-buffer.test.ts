import { bufferReports } from './report-buffer';

test('a service that stays down holds 32 reports for about a day, and then there is room again', async () => {
  const pauses = [];
  const send = bufferReports(
    { notify: (_error, _describe, onDone) => onDone(new Error('Down'), {}) },
    (ms) => new Promise((resume) => pauses.push({ ms, resume })),
  );

  for (let count = 0; count < 40; count++) send(new Error('Fault'), () => undefined);
  expect(pauses).toHaveLength(32);

  let waitedMs = 0;
  while (pauses.length > 0) {
    waitedMs += pauses[0].ms;
    for (const { resume } of pauses.splice(0)) resume();
    await new Promise(setImmediate);
  }
  expect(Math.round(waitedMs / 3_600_000)).toBe(24);

  send(new Error('Fault'), () => undefined);
  expect(pauses).toHaveLength(1);
});
