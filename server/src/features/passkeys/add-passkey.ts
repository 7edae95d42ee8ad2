import { MAX_PASSKEYS } from '@iol/contract';
import { translations } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { queueMails } from '../../jobs/queue';
import { accept, refuse, type UserScope } from '../../scope';
import { spendChallenge } from './challenges';
import { checkAttestation } from './check-credential';
import { lockOwner } from './lock-owner';

// Without the passkey's name, which an intruder would have chosen.
const mails = translations({
  es: (link: string) => ({
    subject: 'Nueva llave de acceso en su cuenta',
    text: `Se ha añadido una llave de acceso a su cuenta.\n\nSi no ha sido usted, elimínela aquí y avise a su especialista:\n${link}`,
  }),
  pt: (link) => ({
    subject: 'Nova chave de acesso na sua conta',
    text: `Foi adicionada uma chave de acesso à sua conta.\n\nSe não a adicionou, remova-a aqui e avise o seu especialista:\n${link}`,
  }),
});

export async function addPasskey(scope: UserScope, { name, credential }: Given<'addPasskey'>): Answer<'addPasskey'> {
  const { db, actor, settings } = scope;
  const owner = await lockOwner(scope);
  if (owner.credentialIds.length >= MAX_PASSKEYS) return refuse('too_many_passkeys');

  const proof = await checkAttestation(scope, credential);
  if (!proof || !(await spendChallenge(db, proof.challenge))) return refuse('passkey_not_added');

  const { id: credentialId, publicKey, counter } = proof.key;
  const passkey = await db
    .insertInto('passkey')
    .values({
      userId: actor.id,
      name,
      credentialId,
      publicKey: Buffer.from(publicKey),
      counter: String(counter),
      createdAt: scope.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const mail = mails[owner.locale ?? scope.language](
    `${settings.PUBLIC_URL}/${owner.isAdministrator ? 'admin' : 'settings'}/passkeys`,
  );
  await queueMails(scope, [{ to: owner.email, ...mail }]);
  return accept(passkey);
}
