export const changeLogExamples = { listChanges: ({ id }) => ({ clientId: id }) };
