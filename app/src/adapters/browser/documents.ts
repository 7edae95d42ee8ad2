import { fetchFile } from '@iol/contract';
import type { Documents } from '../../ports';

export const downloadedDocuments: Documents = {
  async open(request) {
    const { blob, fileName } = await fetchFile(request);
    const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName });
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  },
};
