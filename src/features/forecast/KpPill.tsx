import { Pill } from '@/components/Pill';
import { getStormLevel } from '@/domain/forecast/kp';
import { formatKp } from '@/domain/forecast/kpText';
import { getStormColorName } from '@/theme/colors';

/** "Kp 3.0", or "Kp 5.3 · G1" in a storm. */
export function KpPill({ kp, prefix = 'Kp' }: { kp: number; prefix?: string }) {
  const level = getStormLevel(kp);
  const kpText = `${prefix} ${formatKp(kp)}`;
  if (level === 0) return <Pill label={kpText} color="aurora" />;
  return <Pill label={`${kpText} · G${level}`} color={getStormColorName(level)} />;
}
