import { diskFiles } from '../adapters/disk-files';
import { jsonLog } from '../adapters/json-log';
import { smtpMailer } from '../adapters/smtp-mailer';
import type { Ports } from '../ports';
import type { Settings } from '../settings';

export function realPorts(settings: Settings): Ports {
  return {
    mail: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    files: diskFiles(settings.FILES_DIR),
    clock: { now: () => new Date() },
    log: jsonLog(settings.LOG_LEVEL),
  };
}
