import { mightBeName } from './surgery';

test.each(['Ana Gil', 'M Álvarez', 'J. Ñúñez', '12 Évora', 'João\u00a0Sá'])('%s might be a name', (patientRef) => {
  expect(mightBeName(patientRef)).toBe(true);
});

test.each(['P-0418', 'HC 20931', ' P-1', 'P-1 '])('"%s" is taken for a code', (patientRef) => {
  expect(mightBeName(patientRef)).toBe(false);
});
