import type {
  Easel,
  PlanPicture,
} from '../../../application/ports/PlanRenderer';

/**
 * A plan's pictures, as bitmaps on canvases. As images they would outlive their release: Chromium
 * keeps the decoded pixels of every one that it has shown, up to 512 MiB.
 */
export class Bitmaps {
  /** Each at its own size, then at any halves of that which have been shown. */
  private readonly held = new Map<string, ImageBitmap[]>();
  private made = 0;

  keep(bitmap: ImageBitmap): PlanPicture {
    const uri = `bitmap:${++this.made}`;
    const sizes = [bitmap];
    this.held.set(uri, sizes);
    return {
      uri,
      release: () => {
        this.held.delete(uri);
        sizes.forEach(size => size.close());
      },
    };
  }

  easelIn(viewId: string): Easel {
    const canvas = document.createElement('canvas');
    const brush = canvas.getContext('2d', { alpha: false })!;
    document.getElementById(viewId)?.append(canvas);
    return {
      show: ({ paper, toScreen, pictures }) => {
        const paint = () => {
          const ratio = devicePixelRatio;
          const [x, y, width, height] = [
            paper.x,
            paper.y,
            paper.width,
            paper.height,
          ].map(length => Math.round(length * ratio));
          if (canvas.width !== width || canvas.height !== height) {
            Object.assign(canvas, { width, height });
          }
          canvas.style.cssText = `position: absolute; left: ${x / ratio}px; top: ${y / ratio}px; width: ${width / ratio}px; height: ${height / ratio}px`;
          brush.resetTransform();
          brush.fillStyle = 'white';
          brush.fillRect(0, 0, width, height);
          brush.setTransform(ratio, 0, 0, ratio, -x, -y);
          brush.transform(...toScreen);
          const density = ratio * Math.hypot(toScreen[0], toScreen[1]);
          for (const { uri, box } of pictures) {
            const sizes = this.held.get(uri);
            if (sizes) {
              const bitmap = halvedTo(box.width * density, sizes);
              // A picture drawn for this very size is copied, which is sharper and quicker.
              brush.imageSmoothingEnabled =
                Math.abs(box.width * density - bitmap.width) > 1;
              brush.drawImage(bitmap, box.x, box.y, box.width, box.height);
            }
          }
        };
        // A graphics card that restarts, as after sleep, hands the canvas back blank.
        canvas.oncontextrestored = paint;
        paint();
      },
      remove() {
        canvas.remove();
        // Frees its pixels now, and not at the next garbage collection.
        canvas.width = 0;
      },
    };
  }
}

/** Shrinking by over a half at once drops thin lines, and the canvas's own remedy is several times slower. */
function halvedTo(
  wanted: number,
  sizes: ImageBitmap[],
  level = 0,
): ImageBitmap {
  const bitmap = sizes[level];
  if (bitmap.width <= 2 * Math.max(1, wanted)) {
    return bitmap;
  }
  if (!sizes[level + 1]) {
    const half = new OffscreenCanvas(
      Math.ceil(bitmap.width / 2),
      Math.ceil(bitmap.height / 2),
    );
    half
      .getContext('2d', { alpha: false, willReadFrequently: true })
      ?.drawImage(bitmap, 0, 0, half.width, half.height);
    sizes.push(half.transferToImageBitmap());
  }
  return halvedTo(wanted, sizes, level + 1);
}
