export * from './bill-notes';
export * from './invoice';
export * from './range';
export * from './standing-charges';
export * from './totals';
export * from './words';
