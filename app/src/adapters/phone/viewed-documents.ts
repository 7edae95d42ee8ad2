import { ApiError, errorOfAnswer, fileNameIn, type FileRequest } from '@iol/contract';
import type { viewDocument } from '@react-native-documents/viewer';
import type BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';
import type { Documents } from '../../ports';

interface ViewedDocuments extends Documents {
  discardShown(): Promise<void>;
}

/** A viewer needs a plain file, so only the document on show is kept on the phone. */
export function viewedDocuments(blobUtil: typeof BlobUtil, view: typeof viewDocument): ViewedDocuments {
  const { fs } = blobUtil;
  const root = `${fs.dirs.CacheDir}/documents`;
  let shownFolder: string | undefined;

  async function discard(folder: string | undefined): Promise<void> {
    if (folder && (await fs.exists(folder))) await fs.unlink(folder);
  }

  async function downloadAndShow({ method, url, headers, body }: FileRequest, folder: string): Promise<void> {
    const path = `${folder}/download.part`;
    await fs.mkdir(folder);
    const response = await blobUtil
      .config({ path })
      .fetch(method as 'GET', url, headers, body)
      .catch(() => Promise.reject(new ApiError({ code: 'offline' })));

    const answer = new Headers(response.info().headers);
    const contentType = answer.get('Content-Type');
    // The library saves a refusal as if it were the file.
    if (response.info().status !== 200) throw errorOfAnswer(contentType, await fs.readFile(path, 'utf8'));

    const file = `${folder}/${fileNameIn(answer.get('Content-Disposition'))}`;
    await fs.mv(path, file);
    await view({ uri: `file://${file}`, mimeType: contentType?.split(';')[0] }).catch(() =>
      Promise.reject(new ApiError({ code: 'no_viewer' })),
    );
  }

  const leftoversGone = discard(root);
  return {
    discardShown: () => discard(shownFolder),
    async open(request) {
      const folder = `${root}/${uuid()}`;
      await leftoversGone;
      try {
        await downloadAndShow(request, folder);
      } catch (error) {
        await discard(folder);
        throw error;
      }
      const previous = shownFolder;
      shownFolder = folder;
      await discard(previous);
    },
  };
}
