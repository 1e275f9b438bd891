import type { BoundingBox } from '../../../shared/services/camera';

/** Distances in multiples of a box's height, which makes them independent of viewing distance. */
export interface Margins {
  above: number;
  below: number;
  horizontal: number;
}

/** A region in which text shorter than `heightLimit` pixels is not a service number. */
export interface ExclusionZone {
  bounds: BoundingBox;
  heightLimit: number;
}

/** A negative margin moves that edge in the opposite direction. */
export function expandBox(box: BoundingBox, { above, below, horizontal }: Margins): BoundingBox {
  return {
    x: box.x - horizontal * box.height,
    y: box.y - above * box.height,
    width: box.width + 2 * horizontal * box.height,
    height: (1 + above + below) * box.height,
  };
}

export function hasOverlap(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

/** An `ExclusionZone` in multiples of the height of the box that defines it. */
export interface ZoneShape extends Margins {
  heightLimit: number;
}

export function createZone(box: BoundingBox, shape: ZoneShape): ExclusionZone {
  return { bounds: expandBox(box, shape), heightLimit: shape.heightLimit * box.height };
}

export function isInZone(box: BoundingBox, zone: ExclusionZone): boolean {
  return box.height < zone.heightLimit && hasOverlap(box, zone.bounds);
}
