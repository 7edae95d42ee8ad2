export * from './bill-notes';
export * from './invoice';
export * from './namesakes';
export * from './note-links';
export * from './range';
export type { BillingDocument } from './standing-charges';
export * from './totals';
export * from './words';
