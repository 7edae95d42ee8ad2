import { reportedImplant } from '../../support/implants';
import { replacing } from './implants';

export const reportExamples = {
  async reportImplant(clinic) {
    const { surgeryId, replacesImplantId } = await replacing(clinic);
    return { surgeryId, replacesImplantId, lens: { code: 'DESCONOCIDA' }, reason: 'La trajo el cirujano' };
  },
  settleReport: async (clinic) => ({ id: (await reportedImplant(clinic, 'DESCONOCIDA')).id, withNote: false }),
};
