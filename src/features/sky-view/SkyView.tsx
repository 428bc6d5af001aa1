import { useEffect, useEffectEvent, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SkyObject } from '@/domain/skyObject';
import type { Observer } from '@/domain/stations/station';
import { useSkySnapshot } from '@/features/compass/useSkySnapshot';
import { EpochChip } from '@/features/forecast/EpochChip';
import { ForecastBadges } from '@/features/forecast/ForecastBadges';
import { useTimeline } from '@/features/timeline/useTimeline';
import { useFreeArea } from '@/rendering/labels/useFreeArea';
import { spacing } from '@/theme/tokens';

import { SkyCanvas } from './SkyCanvas';
import { SkyFooter } from './SkyFooter';
import { SkyHeader } from './SkyHeader';
import { SkyToolbar } from './SkyToolbar';
import { getFigureBounds } from './model/figureBounds';
import { getInitialAzimuth } from './model/initialAzimuth';
import { INITIAL_INTERACTION, reduceInteraction } from './model/interaction';
import { convertToSelection, type SkySelection } from './model/selection';
import { getLightingElevation } from './model/skyLighting';
import { useCameraMode } from './useCameraMode';
import { useCardText } from './useCardText';
import { useSkyColorAnimation } from './useSkyColorAnimation';
import { useSkyInput } from './useSkyInput';
import { useSkyScene } from './useSkyScene';

interface SkyViewProps {
  observer: Observer;
  /** Each new request makes the view track its object. */
  request?: { object: SkyObject };
}

export function SkyView({ observer, request }: SkyViewProps) {
  const timeline = useTimeline();
  const snapshot = useSkySnapshot(observer, timeline.timeMs);
  const [interaction, sendEvent] = useReducer(reduceInteraction, INITIAL_INTERACTION);
  const { cameraMode, isLaserOn } = interaction;
  const text = useCardText(snapshot, interaction.selection);
  const { freeArea, createLayoutHandler } = useFreeArea();
  const input = useSkyInput(snapshot, timeline.stepIndex === 0, interaction, freeArea);

  const lightingElevationDeg = getLightingElevation(
    snapshot.sun.elevationDeg,
    input.layers.skyColor,
  );
  const scene = useSkyScene({
    azimuthDeg: getInitialAzimuth(snapshot),
    lightingElevationDeg,
    onLaserPick: (selection) => sendEvent({ type: 'laserPick', selection }),
  });
  useSkyColorAnimation(lightingElevationDeg, scene.setLightingElevation);
  useCameraMode(scene.skyCamera, cameraMode, observer, sendEvent);

  const showSearchResult = (selection: SkySelection) => {
    scene.skyCamera.restartTracking();
    if (selection.kind === 'constellation') {
      scene.skyCamera.animateZoom(getFigureBounds(selection.constellation).fieldOfViewDeg);
    }
    sendEvent({ type: 'search', selection });
  };
  const toggleLaser = () => {
    if (isLaserOn) sendEvent({ type: 'laserOff' });
    else sendEvent({ type: 'laserPick', selection: scene.host.getView()?.pickAtCenter() ?? null });
  };

  const showObject = useEffectEvent((object: SkyObject) => {
    const selection = convertToSelection(object, input.satellites);
    if (selection) showSearchResult(selection);
  });
  useEffect(() => {
    if (request) showObject(request.object);
  }, [request]);

  return (
    <>
      <SkyCanvas
        scene={scene}
        input={input}
        summary={`The sky from ${observer.name}. ${text.overline}: ${text.title}. ${text.detail}`}
        cameraMode={cameraMode}
        sendEvent={sendEvent}
      />
      <SkyHeader observer={observer} timeMs={timeline.timeMs} onSearchResult={showSearchResult} />
      <View style={styles.content} onLayout={createLayoutHandler('bounds')}>
        <View style={styles.badges} onLayout={createLayoutHandler('topLeft')}>
          <ForecastBadges />
          <EpochChip />
        </View>
        <SkyToolbar
          cameraMode={cameraMode}
          sendEvent={sendEvent}
          onLayout={createLayoutHandler('topRight')}
        />
      </View>
      <SkyFooter
        observer={observer}
        timeline={timeline}
        text={text}
        interaction={interaction}
        sendEvent={sendEvent}
        onToggleLaser={toggleLaser}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  badges: {
    flexShrink: 1,
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    pointerEvents: 'box-none',
  },
});
