import { modules } from '@iol/domain';
import { exampleGtin } from '../../dev/seed/records';

let counter = 50_000;

export const clientRowOf = (fields = {}) => ({
  code: `N${++counter}`,
  name: `Clínica ${counter}`,
  taxId: 'B00000000',
  sector: 'private',
  country: 'ES',
  modules,
  specialistPhone: '+34 910 000 000',
  specialistEmail: 'especialista@proveedor.example',
  line1: 'Calle Nueva 1',
  city: 'Madrid',
  postalCode: '28001',
  ...fields,
});

export const personOf = () => ({ email: `nueva${++counter}@clinica.example`, fullName: `Persona ${counter}` });

export const membershipRowOf = ({ code }, fields = {}) => ({ ...personOf(), client: code, role: 'nurse', ...fields });

export const injectorRowOf = (fields = {}) => ({
  gtin: exampleGtin(++counter),
  kind: 'injector',
  model: `Modelo ${counter}`,
  ...fields,
});

/** Preloaded, unless it is given injectors. */
export const lensRowOf = (fields = {}) =>
  injectorRowOf({ kind: 'lens', dioptre: '21.5', preloaded: !fields.injectors, ...fields });
