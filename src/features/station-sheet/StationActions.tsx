import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { getPositionLink } from '@/domain/links';
import type { Observer } from '@/domain/stations/station';
import { useLinks } from '@/features/app-shell/useLinks';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

/** The largest scale at which "Compass" fits a quarter of a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.25;

interface StationAction {
  label: string;
  icon: IconName;
  role?: 'button' | 'link';
  openTarget: () => void;
}

interface StationActionsProps {
  observer: Observer;
  /** Called before each action: the sheet's modal would cover the next screen or a notice. */
  onClose: () => void;
}

export function StationActions({ observer, onClose }: StationActionsProps) {
  const styles = useStyles();
  const actions = useStationActions(observer);
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, role = 'button', openTarget }) => (
        <Touchable
          key={label}
          role={role}
          style={styles.tile}
          onPress={() => {
            onClose();
            openTarget();
          }}
        >
          <Icon name={icon} size={22} color="accent" />
          <AppText
            variant="captionBold"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

function useStationActions(observer: Observer): StationAction[] {
  const navigation = useNavigation();
  const { openUrl } = useLinks();
  const { id, lat, lon } = observer;
  return [
    {
      label: 'Compass',
      icon: 'compass-outline',
      openTarget: () => navigation.navigate('Compass', { observer }),
    },
    {
      label: 'Sun & Moon',
      icon: 'partly-sunny-outline',
      openTarget: () => navigation.navigate('SunMoon', { observer }),
    },
    {
      label: 'Web map',
      icon: 'open-outline',
      role: 'link',
      openTarget: () => openUrl(getPositionLink(observer).url),
    },
    id === undefined
      ? {
          label: 'Save as station',
          icon: 'add-circle-outline',
          openTarget: () => navigation.navigate('StationEditor', { position: { lat, lon } }),
        }
      : {
          label: 'Edit',
          icon: 'create-outline',
          openTarget: () => navigation.navigate('StationEditor', { stationId: id }),
        },
  ];
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.md },
  tile: {
    flex: 1,
    justifyContent: 'flex-start',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  label: { textAlign: 'center' },
}));
