import type { LabelVariant } from './labelVariants';
import {
  containsPoint,
  containsRect,
  intersectsRect,
  type ScreenPoint,
  type ScreenRect,
  type ScreenSize,
} from './screenSpace';

export interface Label {
  /** Unique, and stable between frames. */
  id: string;
  text: string;
  variant: LabelVariant;
  anchor: ScreenPoint;
  /** The text stands this many points beside `anchor`. Without it the text is centred there. */
  anchorRadius?: number;
  /** Of two labels that collide, the one with the higher priority is shown. */
  priority: number;
}

export interface PlacedLabel {
  label: Label;
  rect: ScreenRect;
}

/** How many labels of each variant can be shown at once. */
export type LabelCapacities = Partial<Record<LabelVariant, number>>;

interface LayoutConstraints {
  bounds: ScreenRect;
  obstacles: readonly ScreenRect[];
  capacities: LabelCapacities;
  measureLabel: (label: Label) => ScreenSize;
}

/** Greedy by priority. A label that has no free position within `bounds` is left out. */
export function layOutLabels(
  labels: readonly Label[],
  { bounds, obstacles, capacities, measureLabel }: LayoutConstraints,
): PlacedLabel[] {
  const freeCounts = { ...capacities };
  const occupiedRects = [...obstacles];
  const placedLabels: PlacedLabel[] = [];
  const isFree = (rect: ScreenRect) =>
    containsRect(bounds, rect) && !occupiedRects.some((other) => intersectsRect(rect, other));

  const candidates = labels.filter(({ anchor }) => containsPoint(bounds, anchor));
  for (const label of candidates.sort((a, b) => b.priority - a.priority)) {
    const freeCount = freeCounts[label.variant];
    if (!freeCount) continue;
    const rect = listCandidateRects(label, measureLabel(label)).find(isFree);
    if (!rect) continue;
    freeCounts[label.variant] = freeCount - 1;
    occupiedRects.push(rect);
    placedLabels.push({ label, rect });
  }
  return placedLabels;
}

/** In order of preference: right, left, below, above. */
function listCandidateRects(
  { anchor, anchorRadius }: Label,
  { width, height }: ScreenSize,
): ScreenRect[] {
  const x = anchor.x - width / 2;
  const y = anchor.y - height / 2;
  if (anchorRadius === undefined) return [{ x, y, width, height }];
  return [
    { x: anchor.x + anchorRadius, y, width, height },
    { x: anchor.x - anchorRadius - width, y, width, height },
    { x, y: anchor.y + anchorRadius, width, height },
    { x, y: anchor.y - anchorRadius - height, width, height },
  ];
}
