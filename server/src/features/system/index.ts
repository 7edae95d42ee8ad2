import { checkHealth } from './check-health';
import { describeApi } from './describe-api';

export const systemHandlers = { checkHealth, describeApi };
export { purgeExpired } from './purge-expired';
