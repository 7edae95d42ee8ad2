import { subDays } from 'date-fns/subDays';
import type { ScheduledJob } from '../../jobs/run-jobs';

export const purgeExpired: ScheduledJob = {
  cron: '17 2 * * *',
  async run({ database: { db }, ports }) {
    const daysAgo = (days: number): string => subDays(ports.clock.now(), days).toISOString();
    await db.deleteFrom('repeatableWrite').where('createdAt', '<', daysAgo(30)).execute();
    await db.deleteFrom('signInCode').where('createdAt', '<', daysAgo(1)).execute();
    await db.deleteFrom('spentChallenge').where('expiresAt', '<', daysAgo(1)).execute();
    await db.deleteFrom('session').where('expiresAt', '<', daysAgo(0)).execute();
  },
};
