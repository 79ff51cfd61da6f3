import { Linking } from 'react-native';
import type {
  FileStore,
  OutsideFile,
} from '../../../application/ports/FileStore';
import type { IncomingFiles } from '../../../application/ports/IncomingFiles';
import { newId } from '../../../domain/entities';
import { Arrivals } from '../Arrivals';

/** Not the scratch folder, which start-up empties just as the file that started the app arrives. */
const INCOMING_FOLDER = 'incoming';

/** iOS gives a file's own address. Android's says nothing of the name, so MainActivity adds it after a #. */
function fileAt(url: string): OutsideFile {
  const [uri, name = uri.slice(uri.lastIndexOf('/') + 1)] = url.split('#');
  return { uri, name: decodeURIComponent(name), size: null };
}

/** Files that another app opens in this one, whether that started it or it was running. */
export function openedFiles(
  files: FileStore,
  closing: AbortSignal,
): IncomingFiles {
  const arrivals = new Arrivals('another app');
  const emptied = files.remove(INCOMING_FOLDER).catch(() => undefined);

  /** The sender may take its file back, and iOS would back it up from where it lands. */
  async function secured(file: OutsideFile): Promise<OutsideFile> {
    const path = `${INCOMING_FOLDER}/${newId()}`;
    await emptied;
    await files.keep(file, path);
    return {
      name: file.name,
      size: await files.size(path),
      uri: await files.displayUri(path),
    };
  }

  async function receive(url: string | null | undefined) {
    if (url && /^(file|content):/.test(url)) {
      const file = fileAt(url);
      // If it cannot be copied now, the import tries again and tells the user why not.
      arrivals.deliver([await secured(file).catch(() => file)]);
    }
  }

  const listening = Linking.addEventListener('url', ({ url }) => receive(url));
  closing.addEventListener('abort', () => listening.remove());
  Linking.getInitialURL().then(receive);
  return arrivals;
}
