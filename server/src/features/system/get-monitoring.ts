import type { Answer, PublicScope } from '../../http/handler';
import { accept } from '../../scope';
import { bugsnagFor } from '../../settings';

export async function getMonitoring({ settings }: PublicScope): Answer<'getMonitoring'> {
  return accept({ bugsnag: bugsnagFor('BUGSNAG_BROWSER_KEY', settings) });
}
