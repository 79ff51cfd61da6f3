import type { Sharer } from '../../../application/ports/Sharer';
import { storedFile } from '../../files/browser/privateFiles';

export const downloads: Sharer = {
  verb: 'Download',
  async share(path, mimeType) {
    const file = await storedFile(path);
    const link = document.createElement('a');
    // The address holds no memory, and nothing tells when the download is done with it, so it is never revoked.
    link.href = URL.createObjectURL(file.slice(0, file.size, mimeType));
    link.download = file.name;
    link.click();
    return 'sent';
  },
};
