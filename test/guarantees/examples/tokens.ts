export const tokenExamples = {
  createToken: () => ({ name: 'ERP' }),
  revokeToken: async (_, { administrator }) => ({ id: (await administrator.call('createToken', { name: 'ERP' })).id }),
};
