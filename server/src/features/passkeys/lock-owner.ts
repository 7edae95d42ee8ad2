import type { Language } from '@iol/domain';
import type { UserScope } from '../../scope';

interface Owner {
  email: string;
  locale: Language | null;
  isAdministrator: boolean;
  credentialIds: string[];
}

/** The caller and their passkeys. The lock keeps simultaneous additions within the limit. */
export async function lockOwner({ db, actor }: UserScope): Promise<Owner> {
  const user = await db
    .selectFrom('appUser')
    .select(['email', 'locale', 'isAdministrator'])
    .where('id', '=', actor.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const passkeys = await db.selectFrom('passkey').select('credentialId').where('userId', '=', actor.id).execute();
  return { ...user, credentialIds: passkeys.map(({ credentialId }) => credentialId) };
}
