import { Pill } from '@/components/Pill';
import { CHANCE_LABELS } from '@/domain/tonight/instantText';
import type { NightStep } from '@/domain/tonight/types';
import type { ColorName } from '@/theme/palettes';

const CHANCE_COLORS: Record<NightStep['chance'], ColorName> = {
  high: 'aurora',
  fair: 'aurora',
  low: 'info',
  none: 'textSecondary',
  unknown: 'textSecondary',
};

export function ChancePill({ chance }: Pick<NightStep, 'chance'>) {
  return <Pill label={CHANCE_LABELS[chance]} color={CHANCE_COLORS[chance]} />;
}
