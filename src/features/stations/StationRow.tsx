import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Station } from '@/domain/stations/station';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';
import { updateSettings } from '@/state/settings';
import { deleteStation, moveStation, selectStations } from '@/state/stations';
import { createThemedStyles } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { StationSummary } from './StationSummary';
import { SwipeToDelete } from './SwipeToDelete';

interface StationRowProps {
  station: Station;
  isDragging: boolean;
  onDragStart: () => void;
}

export function StationRow({ station, isDragging, onDragStart }: StationRowProps) {
  const { id, name } = station;
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isSelected = useAppSelector((state) => selectObserver(state)?.id === id);
  const index = useAppSelector((state) => selectStations(state).indexOf(station));
  const isLast = useAppSelector((state) => selectStations(state).at(-1) === station);

  const selectRow = () => {
    haptics.playSelection();
    dispatch(updateSettings({ selectedStationId: id }));
  };

  const deleteRow = () => {
    haptics.playImpact();
    dispatch(deleteStation(id));
  };

  const moveRow = (toIndex: number) => {
    dispatch(moveStation({ id, toIndex }));
    AccessibilityInfo.announceForAccessibility(`${name} moved to position ${toIndex + 1}`);
  };

  // Screen readers use these in place of the drag and the swipe.
  const actions = [
    index > 0 && { name: 'moveUp', label: 'Move up', run: () => moveRow(index - 1) },
    !isLast && { name: 'moveDown', label: 'Move down', run: () => moveRow(index + 1) },
    { name: 'delete', label: 'Delete', run: deleteRow },
  ].filter((action) => action !== false);

  return (
    <SwipeToDelete onDelete={deleteRow}>
      <Card isAccented={isSelected} style={[styles.card, isDragging && styles.dragged]}>
        <StationSummary
          station={station}
          isSelected={isSelected}
          accessibilityHint="Shows the sky from this station on every screen"
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find((action) => action.name === nativeEvent.actionName)?.run()
          }
          onPress={selectRow}
          onLongPress={onDragStart}
        />
        <Touchable
          aria-hidden
          focusable={false}
          testID={`drag-handle-${id}`}
          style={[styles.control, styles.dragHandle]}
          onPressIn={onDragStart}
        >
          <Icon name="reorder-two-outline" size={22} color="textSecondary" />
        </Touchable>
        <Touchable
          aria-label={`Edit ${name}`}
          style={[styles.control, styles.editButton]}
          onPress={() => navigation.navigate('StationEditor', { stationId: id })}
        >
          <Icon name="create-outline" color="accent" />
        </Touchable>
      </Card>
    </SwipeToDelete>
  );
}

const CONTROL_WIDTH = 48;

const useStyles = createThemedStyles((colors) => ({
  // Opaque, because the delete action and other rows pass beneath it.
  card: { padding: 0, paddingRight: CONTROL_WIDTH, backgroundColor: colors.surfaceRaised },
  dragged: { borderColor: colors.accentHighlight },
  control: { position: 'absolute', right: 0, width: CONTROL_WIDTH, alignItems: 'center' },
  dragHandle: { top: spacing.xs, touchAction: 'none' },
  editButton: { bottom: spacing.xs },
}));
