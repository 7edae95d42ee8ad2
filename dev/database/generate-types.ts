import { Cli } from 'kysely-codegen';
import { runProgram } from '../../server/src/entry/run-program';
import { createMigratedDatabase, dropDatabase } from './cluster';

// What PostgreSQL knows only as text[] or jsonb.
const columns = {
  'client.modules': 'Module[]',
  'delivery_note.number': 'Generated<string>',
  'delivery_note.parties': 'NoteParties',
  'implant.overrides': 'OverridableReason[]',
  'implant.report_reason': 'Reason | null',
  'lens_order.address': 'PostalAddress | null',
};

const customImports = {
  Module: '@iol/domain',
  NoteParties: '@iol/contract',
  OverridableReason: '@iol/domain',
  PostalAddress: '@iol/domain',
  Reason: '@iol/domain',
};

await runProgram(async () => {
  const name = `iol_types_${process.pid}`;
  try {
    await new Cli().generate({
      url: await createMigratedDatabase(name),
      outFile: 'server/src/db/schema.generated.ts',
      dialect: 'postgres',
      camelCase: true,
      includePattern: 'public.*',
      typeMapping: { date: 'string', timestamptz: 'string', numeric: 'string', int8: 'string' },
      overrides: { columns },
      customImports,
      logLevel: 'error',
    });
  } finally {
    await dropDatabase(name);
  }
});
