import { routes } from '@iol/contract';
import { accountExamples } from './account';
import { clientExamples } from './clients';
import { tokenExamples } from './tokens';
import { implantExamples } from './implants';
import { surgeryExamples } from './surgeries';
import { inventoryExamples } from './inventory';
import { returnExamples } from './returns';
import { invoiceExamples } from './invoices';
import { repStockExamples } from './rep-stock';
import { passkeyExamples } from './passkeys';

/**
 * For each route that takes input: builds what the request needs in the clinic, and returns an input that succeeds.
 * It should fill every optional id. An upload's bytes go in `file`.
 */
const examples = {
  ...accountExamples,
  ...clientExamples,
  ...tokenExamples,
  ...implantExamples,
  ...surgeryExamples,
  ...inventoryExamples,
  ...returnExamples,
  ...invoiceExamples,
  ...repStockExamples,
  ...passkeyExamples,
};

export async function exampleOf(name, clinic, world) {
  const needsOne = routes[name].upload || !routes[name].input.safeParse({}).success;
  if (needsOne && !examples[name]) throw new Error(`Add an example of ${name} in test/guarantees/examples`);
  const { file, ...input } = (await examples[name]?.(clinic, world)) ?? {};
  return { input, file };
}
