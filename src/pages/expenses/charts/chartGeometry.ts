import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { CategoryTotal } from '../../../domain/expenses/sumByCategory';
import type { MinorUnits } from '../../../models/fieldSchemas';
import { SIZES } from '../../../theme/metrics';

export const DONUT_RADIUS = 70;
export const DONUT_THICKNESS = 20;
export const MAX_BAR_HEIGHT = 80;

/** Tells a small amount apart from none. */
const MIN_BAR_HEIGHT = 2;
const SLICE_GAP_RADIANS = 0.03;
const FULL_TURN_RADIANS = 2 * Math.PI;

// The gap is cut from each slice and is no part of the layout, so the angles stay proportional.
const layOutPie = pie<CategoryTotal>()
  .value(({ total }) => total)
  .sortValues(null);
const buildSlicePath = arc<PieArcDatum<CategoryTotal>>()
  .innerRadius(DONUT_RADIUS - DONUT_THICKNESS)
  .outerRadius(DONUT_RADIUS)
  // A full gap would leave nothing of a thin slice.
  .padAngle(({ startAngle, endAngle }) => Math.min(SLICE_GAP_RADIANS, (endAngle - startAngle) / 4))
  .cornerRadius(3);

/** Slices run clockwise from the top, around the origin. Angles are in radians. */
export function layOutSlices(categoryTotals: CategoryTotal[]) {
  return layOutPie(categoryTotals).map((slice) => ({
    ...slice,
    path: buildSlicePath(slice) ?? '',
  }));
}

/** The slice in the direction of a point, given from the donut's top left corner. */
export function findSliceAt(categoryTotals: CategoryTotal[], x: number, y: number) {
  const offsetX = x - DONUT_RADIUS;
  const offsetY = y - DONUT_RADIUS;
  // The ring is thinner than a finger, so its touch area extends into the hole.
  if (Math.hypot(offsetX, offsetY) < DONUT_RADIUS - SIZES.touchTarget) return undefined;

  const angle = (Math.atan2(offsetX, -offsetY) + FULL_TURN_RADIANS) % FULL_TURN_RADIANS;
  return layOutPie(categoryTotals).find(({ endAngle }) => angle < endAngle);
}

/** The scale starts at zero, and `maxAmount` takes the whole height. */
export function getBarHeight(amount: MinorUnits, maxAmount: MinorUnits): number {
  return amount === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (amount / maxAmount) * MAX_BAR_HEIGHT);
}
