const ofStock = ({ id }) => ({ kind: 'stock', clientId: id });

export const exportExamples = { exportCsv: ofStock, exportXlsx: ofStock };
