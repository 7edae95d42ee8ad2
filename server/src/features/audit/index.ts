export { auditDaily } from './audit-daily';
export { auditLedger } from './audit-ledger';
export { describeFindings } from './describe-findings';
