import { returnExamples } from './returns';

export const returnDecisionExamples = {
  getClientReturn: returnExamples.getReturn,
  decideReturn: async (clinic) => ({ ...(await returnExamples.getReturn(clinic)), outcome: 'accepted' }),
};
