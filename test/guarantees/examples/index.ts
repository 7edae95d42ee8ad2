import { routes } from '@iol/contract';
import { accountExamples } from './account';
import { clientExamples } from './clients';
import { signInExamples } from './sign-in';
import { tokenExamples } from './tokens';
import { implantExamples } from './implants';
import { surgeryExamples } from './surgeries';
import { inventoryExamples } from './inventory';
import { returnExamples } from './returns';
import { invoiceExamples } from './invoices';
import { repStockExamples } from './rep-stock';
import { passkeyExamples } from './passkeys';
import { shippingExamples } from './shipping';
import { receivingExamples } from './receiving';
import { returnDecisionExamples } from './return-decisions';
import { lossExamples } from './losses';
import { billingExamples } from './billing';
import { stockExamples } from './stock';
import { userExamples } from './users';
import { productExamples } from './products';
import { importExamples } from './imports';
import { exportExamples } from './exports';
import { changeLogExamples } from './change-log';
import { mishapExamples } from './mishaps';
import { reportExamples } from './reports';
import { recallExamples } from './recalls';
import { registerExamples } from './register';
import { countExamples } from './counts';
import { targetExamples } from './targets';
import { expiryExamples } from './expiry';

/**
 * For each route that takes input: builds what the request needs in the clinic, and returns an input that succeeds.
 * It should fill every optional id. An upload's bytes go in `file`.
 */
const examples = {
  ...accountExamples,
  ...clientExamples,
  ...signInExamples,
  ...tokenExamples,
  ...implantExamples,
  ...surgeryExamples,
  ...inventoryExamples,
  ...returnExamples,
  ...invoiceExamples,
  ...repStockExamples,
  ...passkeyExamples,
  ...shippingExamples,
  ...receivingExamples,
  ...returnDecisionExamples,
  ...lossExamples,
  ...billingExamples,
  ...stockExamples,
  ...userExamples,
  ...productExamples,
  ...importExamples,
  ...exportExamples,
  ...changeLogExamples,
  ...mishapExamples,
  ...reportExamples,
  ...recallExamples,
  ...registerExamples,
  ...countExamples,
  ...targetExamples,
  ...expiryExamples,
};

export async function exampleOf(name, clinic, world) {
  const needsOne = routes[name].upload || !routes[name].input.safeParse({}).success;
  if (needsOne && !examples[name]) throw new Error(`Add an example of ${name} in test/guarantees/examples`);
  const { file, ...input } = (await examples[name]?.(clinic, world)) ?? {};
  return { input, file };
}
