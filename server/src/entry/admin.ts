import { email, routes } from '@iol/contract';
import { languages } from '@iol/domain';
import * as z from 'zod';
import { logged } from '../change-log/logged';
import { tokenHandlers } from '../features/tokens';
import { makeAdministrator } from '../features/users';
import { asSupplier } from '../jobs/as-supplier';
import type { Outcome, Scope } from '../scope';
import { SetupError } from '../settings';
import { createRuntime } from './create-server';
import { openInstallation } from './installation';
import { realPorts } from './real-ports';
import { runProgram } from './run-program';

const USAGE = `Usage: npm run admin -- COMMAND
  invite EMAIL [es|pt]   Make a supplier administrator, and invite them in that language
  token NAME             Make an API token for an ERP, and print it as the last line`;

function read<Value>(name: string, shape: z.ZodType<Value>, word: string | undefined): Value {
  const result = shape.safeParse(word);
  if (result.success) return result.data;
  throw new SetupError(`${name}: ${word ? result.error.issues[0]?.message : 'Missing'}\n${USAGE}`);
}

function accepted<Value>(outcome: Outcome<Value>): Value {
  if (outcome.ok) return outcome.value;
  const isStaff = outcome.code === 'administrator_and_staff';
  throw new SetupError(
    isStaff ? "A clinic's staff cannot be administrators. Use another address." : `Refused: ${outcome.code}`,
  );
}

/** Each checks its arguments before the database is touched, and gives the work, which gives what to print. */
const commands: Record<string, (words: string[]) => (scope: Scope) => Promise<string>> = {
  invite([address, wanted]) {
    const input = { email: read('EMAIL', email, address) };
    const language = read('Language', z.enum(languages).default('es'), wanted);
    return async (scope) => {
      const invite = (): Promise<Outcome<unknown>> => makeAdministrator({ ...scope, language }, input);
      accepted(await logged(scope, { action: 'inviteAdministrator', by: 'command', input }, invite));
      return `${input.email} is an administrator. Once the server runs, sign in at ${scope.settings.PUBLIC_URL}/admin`;
    };
  },

  token(words) {
    const input = { name: read('NAME', routes.createToken.input.shape.name, words.join(' ')) };
    return async (scope) => {
      const change = { action: 'createToken', by: 'command', input } as const;
      const { token } = accepted(await logged(scope, change, () => tokenHandlers.createToken(scope, input)));
      return `This token is shown once. Revoke it at ${scope.settings.PUBLIC_URL}/admin/tokens\n${token}`;
    };
  },
};

await runProgram(async () => {
  const [name = '', ...words] = process.argv.slice(2);
  const work = Object.hasOwn(commands, name) && commands[name]?.(words);
  if (!work) throw new SetupError(USAGE);

  const settings = await openInstallation();
  // The log shares standard output, where the token must come last.
  const runtime = createRuntime(realPorts({ ...settings, LOG_LEVEL: 'silent' }), settings);
  console.log(await asSupplier(runtime, work).finally(() => runtime.database.close()));
});
