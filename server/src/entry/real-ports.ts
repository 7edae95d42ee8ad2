import { diskFiles } from '../adapters/disk-files';
import { jsonLog } from '../adapters/json-log';
import { serverMonitor } from '../adapters/monitor';
import { smtpMailer } from '../adapters/smtp-mailer';
import type { Ports } from '../ports';
import { bugsnagFor, type Settings } from '../settings';

export function realPorts(settings: Settings, log: Ports['log'] = jsonLog(settings.LOG_LEVEL)): Ports {
  return {
    mail: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM, log),
    files: diskFiles(settings.FILES_DIR),
    clock: { now: () => new Date() },
    log,
    monitor: serverMonitor(bugsnagFor('BUGSNAG_SERVER_KEY', settings), log),
  };
}
