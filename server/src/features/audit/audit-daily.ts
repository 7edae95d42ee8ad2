import { translations } from '@iol/domain';
import { asSupplier } from '../../jobs/as-supplier';
import { queueMails } from '../../jobs/queue';
import type { ScheduledJob } from '../../jobs/run-jobs';
import type { Scope } from '../../scope';
import { auditLedger, type Finding } from './audit-ledger';
import { describeFindings } from './describe-findings';

const strings = translations({
  es: {
    subject: 'La revisión diaria de existencias ha encontrado diferencias',
    advice: 'No se ha cambiado ningún dato. Reenvíe este mensaje a quien mantiene el servidor.',
  },
  pt: {
    subject: 'A verificação diária do stock encontrou diferenças',
    advice: 'Nenhum dado foi alterado. Reencaminhe esta mensagem a quem mantém o servidor.',
  },
});

async function mailAdministrators(scope: Scope, findings: Finding[]): Promise<void> {
  const administrators = await scope.db
    .selectFrom('appUser')
    .select(['email', 'locale'])
    .where('isAdministrator', '=', true)
    .where('disabledAt', 'is', null)
    .execute();
  const mails = administrators.map(({ email, locale }) => {
    const language = locale ?? scope.language;
    const { subject, advice } = strings[language];
    return { to: email, subject, text: `${advice}\n\n${describeFindings(findings, language)}` };
  });
  await queueMails(scope, mails);
}

export const auditDaily: ScheduledJob = {
  cron: '37 2 * * *',
  async run(runtime) {
    const findings = await auditLedger(runtime);
    if (findings.length === 0) return runtime.ports.log.info('the audit found nothing');
    runtime.ports.log.error({ findings }, 'the audit found faults');
    await asSupplier(runtime, (scope) => mailAdministrators(scope, findings));
  },
};
