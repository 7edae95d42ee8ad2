import { auditLedger } from '../../server/src/features/audit';

/** What `npm run admin -- audit` would find in this server's database: `[]` when the ledger is sound. */
export const findingsOf = (server) => auditLedger(server.runtime);
