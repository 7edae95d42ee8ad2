import { writeUdi } from '@iol/domain';
import { sql } from 'kysely';
import { becomes, firstRow, forEach, isIn, isOnShelf, nothing } from './model';

const reason = 'Motivo';
const newSurgery = async (clinic) => (await clinic.schedule()).id;

/** A command about the lens's standing implant, or else a void one. */
const onImplant = (route, inputOf) => async (lens, world) => {
  const implants = sql`select id, surgery_id from implant where lens_item_id = ${lens.id} order by status = 'void'`;
  const implant = await firstRow(world, implants);
  const caller = route === 'settleReport' ? world.supplier : lens.clinic.nurse;
  return caller.send(route, { ...implant, ...(await inputOf(lens, implant)) });
};

const confirmAt = ({ clinic, id }, surgeryId) =>
  clinic.nurse.send('confirmImplant', {
    surgeryId,
    lensItemId: id,
    injectorItemId: clinic.cartridgeId,
    overrides: ['reserved_elsewhere'],
    overrideReason: reason,
  });
const confirmed = () => ({ status: 'implanted', hasOpenReport: false, wasSpoiled: false });
const isSpoiled = (lens) =>
  !lens.saleable ||
  isIn('damaged', 'wasted')(lens) ||
  (lens.status === 'pending_return' && lens.reason === 'damaged_pack');

export const theatreCommands = {
  reserve: {
    may: ({ status, recall }) => status === 'in_stock' && !recall,
    async send(lens) {
      const hold = await lens.clinic.schedule();
      const reply = await lens.clinic.nurse.send('takeFromShelf', { surgeryId: hold.id, productId: lens.product.id });
      return { ...reply, body: { ...reply.body, hold } };
    },
    gives: (_, { hold }) => ({ status: 'reserved', hold }),
  },
  ...forEach('release', ['cancelSurgery', 'closeSurgery', 'removeFromPlan'], (route) => ({
    needs: 'hold',
    may: isIn('reserved'),
    async send({ clinic, hold: { id } }) {
      const { version, plan } = (await clinic.nurse.send('getSurgery', { id })).body;
      return clinic.nurse.send(route, { id, version, planLineId: plan?.[0]?.id });
    },
    gives: becomes('in_stock'),
  })),
  'confirm as planned': {
    needs: 'isHeld',
    may: ({ recall }) => !recall,
    send: (lens) => confirmAt(lens, lens.hold.id),
    gives: confirmed,
  },
  'confirm unplanned': {
    may: (lens) => isOnShelf(lens) && !lens.recall,
    send: async (lens) => confirmAt(lens, await newSurgery(lens.clinic)),
    gives: confirmed,
  },
  report: {
    may: ({ status, wasExplanted }) => status !== 'implanted' && !wasExplanted,
    async send(lens) {
      const surgeryId = await newSurgery(lens.clinic);
      return lens.clinic.nurse.send('reportImplant', { surgeryId, lens: { code: writeUdi(lens) }, reason });
    },
    gives: (lens) => ({ status: 'implanted', hasOpenReport: true, wasSpoiled: isSpoiled(lens) }),
  },
  ...forEach('settle the report, with a note', [true, false], (withNote) => ({
    may: ({ hasOpenReport }) => hasOpenReport,
    send: onImplant('settleReport', () => ({ withNote })),
    gives: () => ({ hasOpenReport: false }),
  })),
  'move the implant': {
    may: isIn('implanted'),
    send: onImplant('moveImplant', async ({ clinic }) => ({ toSurgeryId: await newSurgery(clinic) })),
    gives: nothing,
  },
  ...forEach('void', ['sealed', 'opened'], (pack) => ({
    may: isIn('implanted'),
    send: onImplant('voidImplant', () => ({ reason, lens: pack })),
    gives: ({ wasSpoiled }) => ({
      status: pack === 'sealed' && !wasSpoiled ? 'in_stock' : 'wasted',
      hasOpenReport: false,
    }),
  })),
  explant: {
    may: isIn('implanted'),
    send: onImplant('explantLens', (_, { surgeryId }) => ({ reason, atSurgeryId: surgeryId })),
    gives: () => ({ status: 'explanted', wasExplanted: true }),
  },
  waste: {
    may: isOnShelf,
    send: async ({ clinic, id }) =>
      clinic.nurse.send('wasteUnit', { surgeryId: await newSurgery(clinic), stockItemId: id, reason: 'dropped' }),
    gives: () => ({ status: 'wasted', wasSpoiled: false }),
  },
  'void the waste': {
    may: ({ status, wasSpoiled }) => status === 'wasted' && !wasSpoiled,
    async send({ clinic, id }, world) {
      const wastes = sql`select id from waste where stock_item_id = ${id} order by voided_at desc`;
      return clinic.nurse.send('voidWaste', await firstRow(world, wastes));
    },
    gives: becomes('in_stock'),
  },
};
