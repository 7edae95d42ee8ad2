import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { viewedDocuments } from '../../app/src/adapters/phone/viewed-documents';

const request = { method: 'GET', url: 'https://lio.example/api/pdf', headers: { Authorization: 'Bearer token' } };
const pdf = (name) => ({
  status: 200,
  headers: { 'content-type': 'application/pdf', 'Content-Disposition': `attachment; filename="${name}"` },
  body: '%PDF',
});

let CacheDir, answer, view;
beforeEach(() => {
  CacheDir = mkdtempSync(join(tmpdir(), 'documents-'));
  answer = jest.fn().mockResolvedValue(pdf('DN-1.pdf'));
  view = jest.fn().mockResolvedValue(null);
});
afterEach(() => rmSync(CacheDir, { recursive: true }));

function start() {
  const fs = {
    dirs: { CacheDir },
    exists: async (path) => existsSync(path),
    mkdir: (path) => mkdir(path, { recursive: true }),
    unlink: (path) => rm(path, { recursive: true }),
    mv: rename,
    readFile,
  };
  const config = ({ path }) => ({
    async fetch(...asked) {
      const { body, ...info } = await answer(...asked);
      await writeFile(path, body);
      return { info: () => info };
    },
  });
  return viewedDocuments({ fs, config }, view);
}

const filesLeft = () =>
  readdirSync(CacheDir, { recursive: true, withFileTypes: true }).flatMap((entry) =>
    entry.isFile() ? entry.name : [],
  );

test('a document is fetched with the token and shown under its own name', async () => {
  await start().open(request);
  const [{ uri, mimeType }] = view.mock.lastCall;

  expect(answer).toHaveBeenCalledWith('GET', request.url, request.headers, undefined);
  expect([uri, mimeType]).toEqual([expect.stringMatching(/^file:\/\/.*\/DN-1\.pdf$/), 'application/pdf']);
  expect(await readFile(new URL(uri), 'utf8')).toBe('%PDF');
});

test('a document goes when the next is shown, when it is closed, or after a restart', async () => {
  await start().open(request);
  const documents = start();
  for (const name of ['DN-2.pdf', 'DN-3.pdf']) {
    answer.mockResolvedValue(pdf(name));
    await documents.open(request);
    expect(filesLeft()).toEqual([name]);
  }

  await documents.discardShown();
  expect(filesLeft()).toEqual([]);
});

const refusal = {
  status: 401,
  headers: { 'Content-Type': 'application/problem+json' },
  body: '{"code":"unauthenticated"}',
};

test.each([
  ['unauthenticated', () => answer.mockResolvedValue(refusal)],
  ['unavailable', () => answer.mockResolvedValue({ status: 502, headers: {}, body: '<h1>Bad gateway</h1>' })],
  ['offline', () => answer.mockRejectedValue(new Error('No route to host'))],
  ['no_viewer', () => view.mockRejectedValue(new Error('UNABLE_TO_OPEN_FILE_TYPE'))],
])('%s is reported and leaves no file', async (code, arrange) => {
  arrange();

  await expect(start().open(request)).rejects.toMatchObject({ code });
  expect(filesLeft()).toEqual([]);
});
