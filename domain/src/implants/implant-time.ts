const MAX_LEAD_MS = 12 * 3_600_000;

/**
 * The register takes the scan's time. A scan long before the surgery was a check of the box ahead of the day, or came
 * from a device with a wrong clock, so the surgery's own time serves.
 */
export function timeOfImplant(times: Record<'scannedAt' | 'startsAt' | 'now', string>): string {
  const now = Date.parse(times.now);
  const scanned = Math.min(Date.parse(times.scannedAt), now);
  const started = Math.min(Date.parse(times.startsAt), now);
  return new Date(started - scanned > MAX_LEAD_MS ? started : scanned).toISOString();
}
