import * as z from 'zod';

export const bugsnagSettings = z.object({ apiKey: z.string(), endpoint: z.string() });
export type BugsnagSettings = z.infer<typeof bugsnagSettings>;

/** All that a report may say of who met the error. */
export interface Reporter {
  userId?: string;
  clientId?: string | null;
}

/** What Bugsnag's three SDKs have in common. */
interface ErrorEvent {
  context?: string;
  request: { url?: string };
  errors: { errorMessage: string }[];
  clearMetadata(section: string): void;
  toJSON?(): { metaData: object };
}

// Parsers and PostgreSQL quote the value that they failed on, and mail servers the address.
const QUOTATION_URL_OR_ADDRESS = /["«][^]*["»]|\w+:\/\/\S+|\S+@\S+/g;
const MAX_MESSAGE_LENGTH = 1000;

/** Takes out of a report whatever could hold something that a user typed. */
export function scrubReport(event: ErrorEvent): void {
  event.context = undefined;
  event.request.url = undefined;
  for (const error of event.errors) {
    const { errorMessage } = error;
    // A long one is a dump of data, and cutting it could leave a quotation open.
    error.errorMessage =
      errorMessage.length > MAX_MESSAGE_LENGTH ? '…' : errorMessage.replace(QUOTATION_URL_OR_ADDRESS, '…');
  }
  for (const section of Object.keys(event.toJSON?.().metaData ?? {})) {
    if (section !== 'client') event.clearMetadata(section);
  }
}

/** The automatic breadcrumbs hold URLs and console arguments. */
export const isOurBreadcrumb = ({ type }: { type: string }): boolean => type === 'manual';

interface QuietConfig {
  apiKey: string;
  endpoints: { notify: string; sessions: string };
  autoTrackSessions: false;
  enabledBreadcrumbTypes: [];
  onError: typeof scrubReport;
  onBreadcrumb: typeof isOurBreadcrumb;
}

/** For the browser's SDK and Node's: errors alone, with no sessions and no automatic breadcrumbs. */
export function quietBugsnagConfig({ apiKey, endpoint }: BugsnagSettings): QuietConfig {
  return {
    apiKey,
    // The SDKs refuse one address without the other.
    endpoints: { notify: endpoint, sessions: endpoint },
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    onError: scrubReport,
    onBreadcrumb: isOurBreadcrumb,
  };
}
