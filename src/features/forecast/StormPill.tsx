import { Pill } from '@/components/Pill';
import { formatStormLevel } from '@/domain/forecast/kpText';
import type { StormLevel } from '@/domain/forecast/types';
import { getStormColorName } from '@/theme/colors';

/** "G2" after an optional `prefix`, or "No storm". */
export function StormPill({ level, prefix }: { level: StormLevel; prefix?: string }) {
  if (level === 0) return <Pill label={formatStormLevel(level)} color="textSecondary" />;
  return (
    <Pill label={prefix ? `${prefix} G${level}` : `G${level}`} color={getStormColorName(level)} />
  );
}
