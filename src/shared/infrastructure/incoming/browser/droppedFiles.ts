import type { IncomingFiles } from '../../../application/ports/IncomingFiles';
import { asOutsideFile } from '../../files/browser/privateFiles';
import { Arrivals } from '../Arrivals';

export const carriesFiles = (event: DragEvent): boolean =>
  event.dataTransfer?.types.includes('Files') ?? false;

/** Files dropped anywhere on the window. */
export function droppedFiles(): IncomingFiles {
  const arrivals = new Arrivals('drop');
  // Left to itself the browser would show the file in place of the app.
  window.addEventListener(
    'dragover',
    event => carriesFiles(event) && event.preventDefault(),
  );
  window.addEventListener('drop', event => {
    if (event.dataTransfer?.files.length) {
      event.preventDefault();
      arrivals.deliver([...event.dataTransfer.files].map(asOutsideFile));
    }
  });
  return arrivals;
}
