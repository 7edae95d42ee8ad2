export * from './columns';
export * from './headings';
