import { PLAN_RENDERER } from '../../../../shared/application/ports/PlanRenderer';
import type { Services } from '../../../../shared/application/token';
import { THUMBNAIL_SIDE, type Sheet } from '../../../../shared/domain/entities';
import { WHOLE_PAGE, type GreyImage } from '../../../../shared/domain/page';

/** A sheet's thumbnail, which shows where its paper is blank in a fraction of the time that drawing it takes. Null if it has none. */
export async function glanceAt(
  { thumbnailUri, widthPx, heightPx }: Sheet,
  services: Services,
): Promise<GreyImage | null> {
  const picture =
    thumbnailUri &&
    (await services
      .get(PLAN_RENDERER)
      .open(thumbnailUri)
      .catch(() => null));
  if (!picture) {
    return null;
  }
  const [width, height] = [widthPx, heightPx].map(side =>
    Math.max(
      1,
      Math.round((side * THUMBNAIL_SIDE) / Math.max(widthPx, heightPx)),
    ),
  );
  return picture
    .readPixels(0, { region: WHOLE_PAGE, width, height })
    .finally(() => {
      // Not awaited: the export has no need to wait for it.
      picture.close().catch(() => undefined);
    });
}
