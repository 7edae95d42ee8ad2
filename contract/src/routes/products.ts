import { productKinds, toGtin14 } from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { created, idOf, nothing, optionalText, pageOf, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { productShape } from '../shapes';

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

const productStatuses = ['active', 'retired'] as const;

const listedProduct = productShape.extend({ status: z.enum(productStatuses) });
export type ListedProduct = z.infer<typeof listedProduct>;

const listedInjector = listedProduct.extend({
  onlyOneFor: z.array(z.string()).describe('The lens models on offer that have no other injector on offer'),
});
export type ListedInjector = z.infer<typeof listedInjector>;

const oneProduct = z.object({ id: idOf('product') });

export const productRoutes = defineRoutes({
  listProducts: {
    method: 'GET',
    path: '/admin/products',
    summary: 'The catalogue, by model and power',
    access: 'supplier',
    input: z.object({
      search: optionalText(100).optional().describe('Words of the model, a power, or a GTIN'),
      kind: z.enum(productKinds).optional(),
      status: z.enum(productStatuses).optional(),
      after: idOf('product').optional(),
    }),
    output: pageOf(listedProduct),
  },
  listInjectors: {
    method: 'GET',
    path: '/admin/injectors',
    summary: 'Every injector that a lens can name',
    access: 'supplier',
    input: nothing,
    output: z.object({ items: z.array(listedInjector) }),
  },
  createProduct: {
    method: 'POST',
    path: '/admin/products',
    summary: 'Add a product. A lens has a dioptre, and is preloaded or has injectors',
    access: 'supplier',
    input: productRow,
    output: created,
  },
  editProduct: {
    method: 'PUT',
    path: '/admin/products/:id',
    summary: 'Change a product. Units, plans or orders fix its kind, model and power',
    access: 'supplier',
    input: productRow.omit({ gtin: true }).extend(oneProduct.shape),
    output: nothing,
  },
  retireProduct: {
    method: 'POST',
    path: '/admin/products/:id/retire',
    summary: 'Stop offering a product. Its units can still be implanted',
    access: 'supplier',
    input: oneProduct,
    output: nothing,
  },
  restoreProduct: {
    method: 'POST',
    path: '/admin/products/:id/restore',
    summary: 'Offer a retired product again',
    access: 'supplier',
    input: oneProduct,
    output: nothing,
  },
});

export const productRefusals = defineRefusals({
  gtin_taken: { status: 409, es: 'Ya hay un producto con este GTIN', pt: 'Já há um produto com este GTIN' },
});
