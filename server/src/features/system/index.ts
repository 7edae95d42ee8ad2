import { checkHealth } from './check-health';
import { describeApi } from './describe-api';
import { getMonitoring } from './get-monitoring';

export const systemHandlers = { checkHealth, describeApi, getMonitoring };
export { purgeExpired } from './purge-expired';
