import { plusDays } from '@iol/domain';
import { buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

async function planned() {
  const clinic = await buildClinic(server);
  const { id } = await clinic.schedule({ plan: clinic.lensProduct });
  const read = () => clinic.nurse.call('getSurgery', { id });
  return { clinic, read, surgery: await read() };
}

test('of two simultaneous edits, one is saved and the other is told', async () => {
  const { clinic, surgery, read } = await planned();
  const rooms = ['A', 'B'];

  const refusals = await Promise.all(rooms.map((room) => clinic.nurse.refusal('updateSurgery', { ...surgery, room })));

  expect(refusals.filter(Boolean)).toEqual(['surgery_changed']);
  expect(await read()).toMatchObject({ room: rooms[refusals.indexOf(undefined)], planConfirmed: true });
});

test.each([{ eye: 'OS' }, { patientRef: 'OTRO-1' }])('after %j the plan must be confirmed again', async (change) => {
  const { clinic, surgery, read } = await planned();

  await clinic.nurse.call('updateSurgery', { ...surgery, ...change });

  expect(await read()).toMatchObject({ ...change, planConfirmed: false });
  expect(await clinic.surgeon.refusal('confirmPlan', surgery)).toBe('surgery_changed');
  await clinic.surgeon.call('confirmPlan', await read());
  expect((await read()).planConfirmed).toBe(true);
});

test('a confirmed order follows its surgery to another day, and waits for the supplier again', async () => {
  const { clinic, surgery } = await planned();
  await server.db.updateTable('lensOrder').set({ status: 'confirmed' }).where('surgeryId', '=', surgery.id).execute();
  const day = plusDays(clinic.today(), 5);

  await clinic.nurse.call('updateSurgery', { ...surgery, startsAt: `${day}T09:00:00Z` });

  expect(await clinic.orders()).toMatchObject([{ deliveryDate: day, status: 'submitted' }]);
});

test('only a surgeon of the clinic can be chosen to operate', async () => {
  const { clinic, surgery, read } = await planned();

  expect((await clinic.nurse.call('listSurgeons')).items).toMatchObject([{ id: clinic.surgeon.id }]);
  expect(await clinic.nurse.refusal('updateSurgery', { ...surgery, surgeonId: clinic.nurse.id })).toBe('not_found');
  await clinic.nurse.call('updateSurgery', { ...surgery, surgeonId: null });
  expect((await read()).surgeonName).toBeNull();
});
