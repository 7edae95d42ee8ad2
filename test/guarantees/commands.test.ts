import fc from 'fast-check';
import { findingsOf } from '../support/audit';
import { buildAdministrator, buildClinic, buildProduct } from '../support/clinic';
import { serverForFile } from '../support/server';
import { addMember, stockMany } from '../support/shelf';
import { newBox } from '../support/shipments';
import { supplyCommands } from './commands/supply';
import { theatreCommands } from './commands/theatre';

const TOTAL = Number(process.env.RANDOM_COMMANDS ?? 2000);
const SEED = Number(process.env.RANDOM_SEED ?? 1);
const [STEPS, AT_ONCE] = [50, 4];

/**
 * The model. A command `may` apply to a lens as the model has it, and then `gives` it new values. Otherwise it must
 * change nothing. It cannot be sent at all before the lens has what it `needs`: by default, an id.
 */
const commands = Object.entries({ ...supplyCommands, ...theatreCommands }).map(([name, each]) => ({ name, ...each }));

const server = serverForFile();
const world = { server };

beforeAll(async () => {
  // Nobody reads these mails, and delivering them is slow.
  server.runtime.ports.mail.send = () => Promise.resolve();
  const clinics = [await buildClinic(server), await buildClinic(server)];
  Object.assign(world, { clinics, supplier: await buildAdministrator(server), cartridge: clinics[0].injectorProduct });
  for (const [index, clinic] of clinics.entries()) {
    clinic.other = clinics[1 - index];
    await addMember(server, clinic.other, clinic.rep, 'rep');
    [clinic.cartridgeId] = await stockMany(server, clinic, world.cartridge, STEPS + TOTAL / 40, () => ({
      lot: 'L',
    }));
  }
});

async function newLens() {
  const [clinic] = world.clinics;
  const product = await buildProduct(server, { injectorIds: [world.cartridge.id] });
  return { ...newBox(clinic, product), product, clinic, status: null, isNew: true, saleable: true };
}

function choose(lens, { pick, blindly }) {
  const sendable = commands.filter(({ needs = 'id' }) => lens[needs]);
  const choices = blindly ? sendable : sendable.filter(({ may }) => may(lens));
  return choices[pick % choices.length];
}

const followingFrom = (status) => ({
  isNew: false,
  justTravelled: false,
  isHeld: status === 'reserved',
  hasOpenLoss: ['missing', 'damaged', 'wasted'].includes(status),
});

const applied = new Set();

async function apply({ name, may, send, gives }, lens) {
  const { status, body } = await send(lens, world);
  if (may(lens)) {
    expect(body.code ?? body.reason ?? 'accepted').toBe('accepted');
    const change = gives(lens, body);
    Object.assign(lens, change.status && followingFrom(change.status), change);
    applied.add(name);
  } else expect(status).toBeLessThan(500);

  const unit = await server.db.selectFrom('stockItem').selectAll().where('serial', '=', lens.serial).executeTakeFirst();
  expect(`${unit.status} at ${unit.clientId}`).toBe(`${lens.status} at ${lens.clinic.id}`);
  lens.id = unit.id;
}

async function follow(steps, log) {
  let lens = await newLens();
  for (const step of steps) {
    const command = choose(lens, step);
    log(`${lens.serial}, ${lens.status}: ${command.name}`);
    await apply(command, lens);
    if (!lens.saleable && step.retires) lens = await newLens();
  }
}

const oneInThree = fc.constantFrom(false, false, true);
const several = (each, length) => fc.array(each, { minLength: length, maxLength: length });
const sequence = several(fc.noBias(fc.record({ pick: fc.nat(), blindly: oneInThree, retires: oneInThree })), STEPS);

test(
  `${TOTAL} random commands do what a simple model says, and leave the audit clean`,
  async () => {
    const property = fc.asyncProperty(fc.context(), several(sequence, AT_ONCE), async (history, sequences) => {
      await Promise.all(sequences.map((steps) => follow(steps, (line) => history.log(line))));
      expect(await findingsOf(server)).toEqual([]);
    });
    // A fault stays in the database, so a shorter sequence could not be judged.
    await fc.assert(property, { seed: SEED, numRuns: Math.ceil(TOTAL / STEPS / AT_ONCE), endOnFailure: true });

    expect(commands.map(({ name }) => name).filter((name) => !applied.has(name))).toEqual([]);
  },
  TOTAL * 100,
);
