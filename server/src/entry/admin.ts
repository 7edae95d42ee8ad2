import { email, routes } from '@iol/contract';
import { languages } from '@iol/domain';
import * as z from 'zod';
import { logged } from '../change-log/logged';
import { auditLedger, describeFindings } from '../features/audit';
import { tokenHandlers } from '../features/tokens';
import { makeAdministrator } from '../features/users';
import { asSupplier } from '../jobs/as-supplier';
import type { Outcome, Runtime, Scope } from '../scope';
import { readSettings, SetupError, type Settings } from '../settings';
import { createRuntime } from './create-server';
import { openInstallation } from './installation';
import { realPorts } from './real-ports';
import { runProgram } from './run-program';

const USAGE = `Usage: npm run admin -- COMMAND
  invite EMAIL [es|pt]   Make a supplier administrator, and invite them in that language
  token NAME             Make an API token for an ERP, and print it as the last line
  audit                  Check the ledger without changing it, and exit with 1 on a finding`;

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

function inRuntime<Value>(settings: Settings, work: (runtime: Runtime) => Promise<Value>): Promise<Value> {
  // The log shares standard output, where the token must come last.
  const runtime = createRuntime(realPorts({ ...settings, LOG_LEVEL: 'silent' }), settings);
  return work(runtime).finally(() => runtime.database.close());
}

const write = async (work: (scope: Scope) => Promise<string>): Promise<string> =>
  inRuntime(await openInstallation(), (runtime) => asSupplier(runtime, work));

/** Each checks its arguments before the database is touched, and gives what to print. */
const commands: Record<string, (words: string[]) => Promise<string>> = {
  invite([address, wanted]) {
    const input = { email: read('EMAIL', email, address) };
    const language = read('Language', z.enum(languages).default('es'), wanted);
    return write(async (scope) => {
      const invite = (): Promise<Outcome<unknown>> => makeAdministrator({ ...scope, language }, input);
      accepted(await logged(scope, { action: 'inviteAdministrator', by: 'command', input }, invite));
      return `${input.email} is an administrator. Once the server runs, sign in at ${scope.settings.PUBLIC_URL}/admin`;
    });
  },

  token(words) {
    const input = { name: read('NAME', routes.createToken.input.shape.name, words.join(' ')) };
    return write(async (scope) => {
      const change = { action: 'createToken', by: 'command', input } as const;
      const { token } = accepted(await logged(scope, change, () => tokenHandlers.createToken(scope, input)));
      return `This token is shown once. Revoke it at ${scope.settings.PUBLIC_URL}/admin/tokens\n${token}`;
    });
  },

  async audit() {
    // It does not migrate, so it also runs on a replica.
    const findings = await inRuntime(readSettings(process.env), auditLedger).catch((error: NodeJS.ErrnoException) => {
      throw new SetupError(`Cannot audit the database at DATABASE_URL: ${error.message || error.code}`);
    });
    if (findings.length === 0) return 'The audit found nothing.';
    process.exitCode = 1;
    return describeFindings(findings, 'en');
  },
};

await runProgram(async () => {
  const [name = '', ...words] = process.argv.slice(2);
  const command = Object.hasOwn(commands, name) && commands[name];
  if (!command) throw new SetupError(USAGE);
  console.log(await command(words));
});
