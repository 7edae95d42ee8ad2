export * from './choices';
export * from './columns';
export * from './headings';
