import type { Language, Role } from '@iol/domain';
import { anyOf } from '../db/fragments';
import type { Mail } from '../ports';
import type { Scope } from '../scope';
import { queueMails } from './queue';

interface Reader {
  language: Language;
  clientId: string;
  clientName: string;
}

/** Words the mail, or mails, for one reader. No patient data may go in them. */
export type Compose = (reader: Reader) => Omit<Mail, 'to'> | Omit<Mail, 'to'>[];

interface Recipient extends Omit<Reader, 'language'> {
  to: string;
  locale: Language | null;
  country: keyof typeof languageOfCountry;
}

/** For someone who has never signed in, and so has no language yet. */
export const languageOfCountry = { ES: 'es', PT: 'pt' } as const;

/** A link into the app. It names the client, since the reader may belong to several. */
export function linkAt({ settings }: Pick<Scope, 'settings'>, clientId: string, path: string): string {
  const link = new URL(path, settings.PUBLIC_URL);
  link.searchParams.set('client', clientId);
  return link.href;
}

function mailEach(scope: Scope, recipients: Recipient[], compose: Compose): Promise<void> {
  const mails = recipients.flatMap(({ to, locale, country, ...client }) =>
    [compose({ ...client, language: locale ?? languageOfCountry[country] })].flat().map((mail) => ({ to, ...mail })),
  );
  return queueMails(scope, mails);
}

export async function mailMembers(scope: Scope, clientIds: string[], roles: Role[], compose: Compose): Promise<void> {
  const recipients = await scope.db
    .selectFrom('membership')
    .innerJoin('appUser', 'appUser.id', 'membership.userId')
    .innerJoin('client', 'client.id', 'membership.clientId')
    .select(['email as to', 'locale', 'country', 'clientId', 'name as clientName'])
    .where('clientId', '=', anyOf(clientIds))
    .where('role', '=', anyOf(roles))
    .where('disabledAt', 'is', null)
    .execute();
  await mailEach(scope, recipients, compose);
}

export async function mailSpecialist(scope: Scope, clientId: string, compose: Compose): Promise<void> {
  const recipients = await scope.db
    .selectFrom('client')
    .leftJoin('appUser', 'appUser.email', 'client.specialistEmail')
    .select(['specialistEmail as to', 'locale', 'country', 'client.id as clientId', 'name as clientName'])
    .where('client.id', '=', clientId)
    .execute();
  await mailEach(scope, recipients, compose);
}
