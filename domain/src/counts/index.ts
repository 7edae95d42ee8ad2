export * from './differences';
export * from './review-count';
export * from './scans';
export * from './take-scan';
export * from './words';
