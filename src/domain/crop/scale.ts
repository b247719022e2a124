import type { Size } from './region';

/**
 * The limit is an area and not a longest side: a receipt ten times as tall as wide keeps about
 * 700 pixels across, which is enough to read, where a 2,000-pixel side would leave 200.
 */
export const MAX_PIXEL_COUNT = 5_000_000;

/** The largest texture that most phone GPUs draw. */
export const MAX_SIDE_LENGTH = 8192;

/** The size at which an image of `size` is stored and uploaded. It never enlarges. */
export function getStoredSize({ width, height }: Size): Size {
  const scale = Math.min(
    1,
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
    MAX_SIDE_LENGTH / Math.max(width, height),
  );
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}

/** The largest size with the proportions of `content` that fits in `container`. */
export function fitSize(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
