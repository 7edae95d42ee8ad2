export * from './receipt';
export * from './shipment';
export * from './shipping-label';
export * from './stock-entry';
export * from './stock-entry-words';
export * from './words';
