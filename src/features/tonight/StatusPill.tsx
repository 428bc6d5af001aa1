import { Pill } from '@/components/Pill';
import type { VisibilityStatus } from '@/domain/aurora/visibility';
import { STATUS_LABELS } from '@/domain/tonight/instantText';
import type { ColorName } from '@/theme/palettes';

import { ChancePill } from './ChancePill';

const STATUS_COLORS: Record<VisibilityStatus, ColorName> = {
  overhead: 'aurora',
  onHorizon: 'info',
  notVisible: 'textSecondary',
};

/** Reads "No forecast" when `status` is undefined. */
export function StatusPill({ status }: { status: VisibilityStatus | undefined }) {
  if (!status) return <ChancePill chance="unknown" />;
  return <Pill label={STATUS_LABELS[status]} color={STATUS_COLORS[status]} />;
}
