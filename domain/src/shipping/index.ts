export * from './stock-entry';
export * from './stock-entry-words';
