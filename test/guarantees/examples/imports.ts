import { randomUUID } from 'node:crypto';

export const importExamples = {
  importFile: ({ code, lensProduct }) => ({
    kind: 'stock',
    file: Buffer.from(`client;warehouse;gtin;serial;expiry\n${code};Quirófano;${lensProduct.gtin};A1;31/05/2099`),
  }),
  getImportProgress: () => ({ run: randomUUID() }),
  getImportTemplate: () => ({ kind: 'stock' }),
};
