import { fromByteArray } from 'base64-js';
import {
  FILE_STORE,
  SCRATCH_FOLDER,
} from '../../../shared/application/ports/FileStore';
import { PICKERS } from '../../../shared/application/ports/Pickers';
import { PLAN_RENDERER } from '../../../shared/application/ports/PlanRenderer';
import type { Services } from '../../../shared/application/token';
import { newId } from '../../../shared/domain/entities';
import { Refusal } from '../../../shared/domain/errors';

/** Two inches of letterhead at 300 dots to the inch. */
const LOGO_SIDE = 600;

/** A picture that the user picks, made small enough to live in the settings. A cancel gives null. */
export async function pickLogo(
  services: Services,
  from: 'files' | 'photos',
): Promise<string | null> {
  const [pickers, files] = [services.get(PICKERS), services.get(FILE_STORE)];
  const picked = await (from === 'photos'
    ? pickers.photoLibrary?.pick()
    : pickers.pickFiles('image'));
  if (picked === 'denied') {
    throw new Refusal(
      "Tallyrod isn't allowed to see your photos. Allow it in the device's settings, or choose a file.",
    );
  }
  if (!picked?.length) {
    return null;
  }
  const folder = `${SCRATCH_FOLDER}/${newId()}`;
  try {
    await files.keep(picked[0], `${folder}/picked`);
    const picture = await services.get(PLAN_RENDERER).open(`${folder}/picked`);
    await picture
      .renderPage(0, LOGO_SIDE, `${folder}/logo.jpg`)
      .finally(() => picture.close());
    return `data:image/jpeg;base64,${fromByteArray(await files.read(`${folder}/logo.jpg`))}`;
  } finally {
    await files.remove(folder);
  }
}
