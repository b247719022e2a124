export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Edges as fractions, from 0 to 1, of the upright image after its rotation. */
export interface CropRegion {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type CropEdge = keyof CropRegion;

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export interface Crop {
  rotation: Rotation;
  region: CropRegion;
}

export const FULL_CROP: Crop = { rotation: 0, region: { left: 0, top: 0, right: 1, bottom: 1 } };

/** Keeps opposite handles apart, so that each can still be grabbed. */
export const MIN_REGION_FRACTION = 0.1;

const NEXT_ROTATION: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves `edges` by the fractions `deltaX` and `deltaY`, within the image and the minimum size. */
export function moveEdges(
  region: CropRegion,
  edges: readonly CropEdge[],
  deltaX: number,
  deltaY: number,
): CropRegion {
  const movedRegion: CropRegion = {
    left: clamp(region.left + deltaX, 0, Math.max(region.right - MIN_REGION_FRACTION, 0)),
    right: clamp(region.right + deltaX, region.left + MIN_REGION_FRACTION, 1),
    top: clamp(region.top + deltaY, 0, Math.max(region.bottom - MIN_REGION_FRACTION, 0)),
    bottom: clamp(region.bottom + deltaY, region.top + MIN_REGION_FRACTION, 1),
  };
  return edges.reduce((result, edge) => ({ ...result, [edge]: movedRegion[edge] }), region);
}

/** Turns the image a quarter clockwise. The region turns with it and covers the same pixels. */
export function rotateCrop({ rotation, region }: Crop): Crop {
  return {
    rotation: NEXT_ROTATION[rotation],
    region: {
      left: 1 - region.bottom,
      top: region.left,
      right: 1 - region.top,
      bottom: region.right,
    },
  };
}

export function isFullCrop({ rotation, region }: Crop): boolean {
  const { left, top, right, bottom } = region;
  return rotation === 0 && left === 0 && top === 0 && right === 1 && bottom === 1;
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** The whole pixels of `region` in an image of `size`: at least one, and none outside it. */
export function toPixelRectangle(region: CropRegion, size: Size): Rectangle {
  const x = clamp(Math.round(region.left * size.width), 0, size.width - 1);
  const y = clamp(Math.round(region.top * size.height), 0, size.height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(region.right * size.width), x + 1, size.width) - x,
    height: clamp(Math.round(region.bottom * size.height), y + 1, size.height) - y,
  };
}
