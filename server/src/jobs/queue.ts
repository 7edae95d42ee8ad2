import { sql } from 'kysely';
import type { Mail } from '../ports';
import type { Scope } from '../scope';

export const SEND_MAIL = 'sendMail';

/** The mails leave once the transaction commits, and wait out any outage of the mail server. */
export async function queueMails({ db }: Pick<Scope, 'db'>, mails: Mail[]): Promise<void> {
  if (mails.length === 0) return;
  await sql`select queue_job(${SEND_MAIL}, mail) from json_array_elements(${JSON.stringify(mails)}) as mail`.execute(
    db,
  );
}
