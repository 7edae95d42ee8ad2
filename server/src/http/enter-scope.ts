import { isForSupplier, isWrite, type Access, type Route, type RouteName } from '@iol/contract';
import { checkAccess, languageOf } from '@iol/domain';
import type { Db } from '../db/database';
import { MEMBER_ROLE, SUPPLIER_ROLE } from '../db/roles';
import type { Send } from '../db/statement';
import { accept, refuse, type Outcome, type Runtime, type Scope } from '../scope';
import { identifyCaller, lastIdentityOf, type Caller, type Identity } from './identify-caller';

interface Call {
  runtime: Runtime;
  route: Route & { name: string };
  caller: Caller;
}

type Work = (scope: Scope, send: Send) => Promise<Outcome<unknown>>;

// These find their rows by key. PostgreSQL would plan each list of keys anew, which takes longer than the search.
const keepTheirPlans: string[] = ['checkScan', 'identifyScan', 'confirmImplant', 'getInventory'] satisfies RouteName[];

function scopeOf({ runtime, route, caller }: Call, identity: Identity, db: Db, now: string): Outcome<Scope> {
  const access = route.access as Exclude<Access, 'public'>;
  const { ports, settings, tokens } = runtime;
  const { claims, languageTag } = caller;
  const { name, today, role, client } = identity;
  const language = /^(es|pt)/i.test(languageTag ?? '') ? languageOf(languageTag) : (identity.locale ?? 'es');
  const scope = { ports, settings, tokens, db, now, today, language, actor: { id: claims.sub, name } };

  if (claims.use === 'api') return access === 'supplier' ? accept(scope) : refuse('no_access');
  const userScope = Object.assign(scope, { sessionId: claims.session });
  if (isForSupplier(access)) return identity.isAdministrator ? accept(userScope) : refuse('no_access');
  if (access === 'user') return accept(userScope);

  if (!caller.clientId) return refuse('client_required');
  if (!role || !client) return refuse('not_a_member');
  const refusal = checkAccess(access, { role, modules: client.modules });
  return refusal ? refuse(refusal) : accept(Object.assign(userScope, { role, client }));
}

class CallerChanged extends Error {}

/** Given the identity to expect, the work starts without waiting for the real one, and is undone if they differ. */
function transactAs(call: Call, work: Work, expected?: Identity): Promise<Outcome<unknown>> {
  const { route, caller } = call;
  const { database, ports, settings } = call.runtime;

  async function enter(db: Db, send: Send): Promise<Outcome<unknown>> {
    const now = ports.clock.now().toISOString();
    const identified = identifyCaller(send, caller, {
      role: isForSupplier(route.access) ? SUPPLIER_ROLE : MEMBER_ROLE,
      planning: keepTheirPlans.includes(route.name) ? 'force_generic_plan' : 'auto',
      now,
      supplierTimeZone: settings.SUPPLIER_TIME_ZONE,
    });
    async function workAs(identity: Identity | undefined): Promise<Outcome<unknown>> {
      const scope = identity ? scopeOf(call, identity, db, now) : refuse('unauthenticated');
      return scope.ok ? work(scope.value, send) : scope;
    }
    if (!expected) return workAs(await identified);

    const outcome = workAs(expected);
    // Its failure counts only once the caller has been confirmed.
    outcome.catch(() => undefined);
    if ((await identified) !== expected) throw new CallerChanged();
    return outcome;
  }
  return isWrite(route) ? database.transact(enter, ({ ok }) => ok) : database.read(enter);
}

/** Runs the work in one transaction with the caller's rights, or refuses the caller. */
export function inScopeOf(call: Call, work: Work): Promise<Outcome<unknown>> {
  // Starting early saves a round trip, but only for work that a rollback undoes whole: these two may write files.
  const mayStartEarly = !isForSupplier(call.route.access) && !call.route.longRead;
  return transactAs(call, work, mayStartEarly ? lastIdentityOf(call.caller) : undefined).catch((error) => {
    if (error instanceof CallerChanged) return transactAs(call, work);
    throw error;
  });
}
