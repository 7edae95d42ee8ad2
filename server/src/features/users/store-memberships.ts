import { randomUUID } from 'node:crypto';
import { userRefusals, type MembershipRow } from '@iol/contract';
import type { Translations } from '@iol/domain';
import { changedRecords, isChanged, mergeRows, refuseRows, storedAs, type Stored } from '../../db/batch';
import { anyOf } from '../../db/fragments';
import { takeTurn } from '../../db/take-turn';
import { upsert } from '../../db/upsert';
import { languageOfCountry } from '../../jobs/notify';
import { isInPerson, type Scope } from '../../scope';
import { mailInvitations, mailManagers } from './mails';

const unknownClient = { es: 'No hay ningún cliente con este código', pt: 'Não há nenhum cliente com este código' };

/** Stores people by e-mail address, and their role at each client. New people are invited. */
export async function storeMemberships(scope: Scope, rows: MembershipRow[]): Promise<Stored> {
  const { db, language } = scope;
  const people = mergeRows(
    rows.map(({ email, fullName, licenceNo, specialty }) => ({ email, fullName, licenceNo, specialty })),
    ({ email }) => email,
    language,
  );
  const posts = mergeRows(
    rows.map(({ email, client, role }) => ({ email, client, role })),
    ({ email, client }) => `${email} ${client}`,
    language,
  );

  await takeTurn(db, 'appUser');
  const emails = anyOf(people.merged.map(({ row }) => row.email));
  const codes = anyOf([...new Set(rows.map(({ client }) => client))]);
  const named = db.selectFrom('appUser').where('email', '=', emails);
  const [clients, accounts, held] = await Promise.all([
    db.selectFrom('client').select(['id', 'code', 'country']).where('code', '=', codes).execute(),
    named.select(['id', 'email', 'fullName', 'licenceNo', 'specialty', 'isAdministrator']).execute(),
    named.innerJoin('membership', 'userId', 'appUser.id').select(['userId', 'clientId', 'role']).execute(),
  ]);
  const clientByCode = new Map(clients.map((client) => [client.code, client]));
  const accountByEmail = new Map(accounts.map((account) => [account.email, account]));
  const heldByIds = new Map(held.map((membership) => [membership.userId + membership.clientId, membership]));

  const users = people.merged.map(({ index, row }) => {
    const before = accountByEmail.get(row.email);
    const base = before ?? { id: randomUUID(), licenceNo: '', specialty: '', isAdministrator: false };
    return { index, before, after: { ...base, ...row } };
  });
  const userByEmail = new Map(users.map((user) => [user.after.email, user]));

  const faults = [...people.faults, ...posts.faults];
  const memberships = posts.merged.flatMap(({ index, row: { email, client: code, role } }) => {
    const fault = (field: string, message: Translations<string>): [] => {
      faults.push({ index, field, message: message[language] });
      return [];
    };
    const [user, client] = [userByEmail.get(email), clientByCode.get(code)];
    if (!user || !client) return fault('client', unknownClient);

    const after = { userId: user.after.id, clientId: client.id, role };
    const membership = { index, before: heldByIds.get(after.userId + after.clientId), after, user, client };
    if (!user.after.isAdministrator) return membership;
    if (role !== 'rep') return fault('role', userRefusals.administrator_and_staff);
    const changesAccount = isChanged(user) || isChanged(membership);
    return changesAccount && !isInPerson(scope) ? fault('email', userRefusals.administrator_account) : membership;
  });
  if (faults.length > 0) return refuseRows(faults);

  const newcomers = memberships.filter(isChanged).map(({ user, after }) => ({ ...user.after, ...after }));
  const invitees = memberships
    .filter(({ index, user }) => !user.before && user.index === index)
    .map(({ user, client }) => ({ email: user.after.email, language: languageOfCountry[client.country] }));
  // Before the write, so that the managers who hear are those the clinic already had.
  await mailManagers(scope, newcomers);
  await mailInvitations(scope, invitees, '/');

  await upsert(db, 'appUser', ['id'], changedRecords(users));
  await upsert(db, 'membership', ['userId', 'clientId'], changedRecords(memberships));
  return storedAs(rows, [...users, ...memberships]);
}
