import type { Problem } from '../refusals';
import { pathParameters, takesJsonBody, type Route } from '../route';
import { ApiError } from './api-error';
import type { CallOptions, FileRequest } from './backend';

export interface RequestOptions extends CallOptions {
  serverUrl: string;
  accessToken?: string;
}

export function buildRequest(route: Route, input: Record<string, unknown>, options: RequestOptions): FileRequest {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(input[name])));
  const inPath = pathParameters(route);
  const fields = Object.entries(input).filter(([name, value]) => value !== undefined && !inPath.includes(name));

  const headers: Record<string, string> = {};
  if (options.accessToken) headers.Authorization = `Bearer ${options.accessToken}`;
  if (options.clientId) headers['X-Client-Id'] = options.clientId;
  if (options.language) headers['Accept-Language'] = options.language;
  if (options.idempotencyKey) headers['Idempotency-Key'] = options.idempotencyKey;

  const request = { url: `${options.serverUrl}/api${path}`, method: route.method, headers };
  if (takesJsonBody(route)) {
    headers['Content-Type'] = 'application/json';
    return { ...request, body: JSON.stringify(Object.fromEntries(fields)) };
  }
  if (route.upload) headers['Content-Type'] = 'application/octet-stream';
  const query = fields.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  return query ? { ...request, url: `${request.url}?${query}` } : request;
}

/** The error for a refused request. Anything but our own problem document came from a proxy in between. */
export function errorOfAnswer(contentType: string | null | undefined, body: string): ApiError {
  const isProblem = contentType?.startsWith('application/problem+json');
  return new ApiError(isProblem ? (JSON.parse(body) as Problem) : { code: 'unavailable' });
}

async function fetchWithin<Body>(
  timeoutMs: number,
  request: FileRequest,
  read: (response: Response) => Promise<Body>,
  file?: Blob,
): Promise<Body> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const { url, method, headers, body } = request;
    const response = await fetch(url, { method, headers, body: file ?? body, signal: controller.signal });
    if (response.ok) return await read(response);
    throw errorOfAnswer(response.headers.get('Content-Type'), await response.text());
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError({ code: controller.signal.aborted ? 'timeout' : 'offline' });
  } finally {
    clearTimeout(timer);
  }
}

export function sendRequest(request: FileRequest, timeoutMs: number, file?: Blob): Promise<unknown> {
  return fetchWithin(timeoutMs, request, (response) => response.json(), file);
}

export const FILE_TIMEOUT_MS = 600_000;

export const fileNameIn = (contentDisposition: string | null | undefined): string =>
  /filename="([\w.-]+)"/.exec(contentDisposition ?? '')?.[1] ?? 'documento';

export function fetchFile(request: FileRequest): Promise<{ blob: Blob; fileName: string }> {
  return fetchWithin(FILE_TIMEOUT_MS, request, async (response) => ({
    blob: await response.blob(),
    fileName: fileNameIn(response.headers.get('Content-Disposition')),
  }));
}
