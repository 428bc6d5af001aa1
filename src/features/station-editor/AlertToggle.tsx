import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings';
import { spacing } from '@/theme/tokens';

interface AlertToggleProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function AlertToggle({ value, onValueChange }: AlertToggleProps) {
  const { alertsEnabled, stormThreshold } = useAppSelector(selectSettings);
  const description =
    value && !alertsEnabled
      ? `Saving turns on alerts for storms from G${stormThreshold}.`
      : `Get a notification for storms from G${stormThreshold}.`;
  return (
    <Card style={styles.card}>
      <SwitchRow
        title="Storm alerts"
        description={description}
        leading={<Icon name="notifications-outline" color="accent" />}
        value={value}
        onValueChange={onValueChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
