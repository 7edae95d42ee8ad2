import { productKinds, toGtin14 } from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';

const MAX_INJECTORS = 50;

const gtin = text(40)
  .overwrite((typed) => toGtin14(typed) ?? typed)
  .refine(
    toGtin14,
    saying({
      es: 'GTIN no válido: debe tener 8, 12, 13 o 14 cifras y un dígito de control correcto',
      pt: 'GTIN inválido: deve ter 8, 12, 13 ou 14 algarismos e um dígito de controlo correto',
    }),
  );

const power = text(20)
  .overwrite((typed) => typed.replace(',', '.').replace('−', '-'))
  .refine(
    (typed) => /^[+-]?\d{1,2}(\.\d{1,2}0*)?$/.test(typed),
    saying({
      es: 'Escriba una potencia menor de 100 y con dos decimales como máximo, como 21,50',
      pt: 'Escreva uma potência inferior a 100 e com duas casas decimais no máximo, como 21,50',
    }),
  );

export const productRow = z.object({
  gtin,
  kind: z.enum(productKinds),
  model: text(100),
  dioptre: power.nullish(),
  cylinder: power.nullish(),
  preloaded: z.boolean().optional(),
  injectors: z.array(gtin).max(MAX_INJECTORS).optional().describe('The GTINs of the injectors that fit this lens'),
});
export type ProductRow = z.infer<typeof productRow>;

export const productRoutes = defineRoutes({});

export const productRefusals = defineRefusals({});
