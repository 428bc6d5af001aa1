import { estimateLabelSize, type LabelVariant } from './labelVariants';
import { type Label, type LabelCapacities, layOutLabels, type PlacedLabel } from './layOutLabels';
import { containsPoint, type ScreenPoint, type ScreenRect, type ScreenSize } from './screenSpace';

/** Receives the changes of one slot. */
interface SlotListener {
  setContent: (content: ScreenSize & { text: string }) => void;
  /** Null hides the slot. */
  setPosition: (position: ScreenPoint | null) => void;
}

/** One native text view. It keeps its label while that is shown, so that a frame only moves it. */
export class LabelSlot {
  placedLabel: PlacedLabel | null = null;
  private listener: SlotListener | null = null;

  constructor(readonly variant: LabelVariant) {}

  /** Reports the current state at once, and returns the function that unsubscribes. */
  subscribe(listener: SlotListener): () => void {
    this.listener = listener;
    this.reportChanges(null);
    return () => {
      this.listener = null;
    };
  }

  assignLabel(placedLabel: PlacedLabel | null): void {
    const previous = this.placedLabel;
    this.placedLabel = placedLabel;
    this.reportChanges(previous);
  }

  private reportChanges(previous: PlacedLabel | null): void {
    if (!this.placedLabel) {
      if (previous) this.listener?.setPosition(null);
      return;
    }
    const { text } = this.placedLabel.label;
    const { x, y, width, height } = this.placedLabel.rect;
    if (text !== previous?.label.text) this.listener?.setContent({ text, width, height });
    if (x !== previous?.rect.x || y !== previous.rect.y) this.listener?.setPosition({ x, y });
  }
}

/** Assigns the labels of a 3D view to the fixed set of text views that `LabelOverlay` renders. */
export class LabelPool {
  readonly slots: readonly LabelSlot[];
  private readonly sizeCache = new Map<string, ScreenSize>();

  constructor(
    private readonly capacities: LabelCapacities,
    readonly fontScale = 1,
  ) {
    this.slots = Object.entries(capacities).flatMap(([variant, length]) =>
      Array.from({ length }, () => new LabelSlot(variant as LabelVariant)),
    );
  }

  /** Replaces the shown labels with those of `labels` that fit in `bounds`, clear of `obstacles`. */
  showLabels(
    labels: readonly Label[],
    bounds: ScreenRect,
    obstacles: readonly ScreenRect[] = [],
  ): void {
    const { capacities, measureLabel } = this;
    const placedLabels = layOutLabels(labels, { bounds, obstacles, capacities, measureLabel });
    const unassigned = new Map(placedLabels.map((placed) => [placed.label.id, placed]));

    for (const slot of this.slots) {
      if (!slot.placedLabel) continue;
      const { id } = slot.placedLabel.label;
      slot.assignLabel(unassigned.get(id) ?? null);
      unassigned.delete(id);
    }
    for (const placed of unassigned.values()) {
      this.slots
        .find((slot) => !slot.placedLabel && slot.variant === placed.label.variant)
        ?.assignLabel(placed);
    }
  }

  findLabelAt(point: ScreenPoint): Label | undefined {
    return this.slots.find(
      ({ placedLabel }) => placedLabel && containsPoint(placedLabel.rect, point),
    )?.placedLabel?.label;
  }

  private readonly measureLabel = ({ text, variant }: Label): ScreenSize => {
    const cacheKey = `${variant} ${text}`;
    const size = this.sizeCache.get(cacheKey) ?? estimateLabelSize(text, variant, this.fontScale);
    this.sizeCache.set(cacheKey, size);
    return size;
  };
}
