import { isSameSelection, type SkySelection } from './selection';

/** What turns the camera: the user's finger, the selected object or the phone's attitude. */
export type CameraMode = 'manual' | 'tracking' | 'motion';

export interface Interaction {
  selection: SkySelection | null;
  cameraMode: CameraMode;
  isLaserOn: boolean;
}

export type InteractionEvent =
  | { type: 'search' | 'tap' | 'laserPick'; selection: SkySelection | null }
  | { type: 'setCameraMode'; cameraMode: CameraMode }
  | { type: 'laserOff' | 'clear' };

export const INITIAL_INTERACTION: Interaction = {
  selection: null,
  cameraMode: 'manual',
  isLaserOn: false,
};

export function reduceInteraction(state: Interaction, event: InteractionEvent): Interaction {
  const isFollowingPhone = state.cameraMode === 'motion';
  const untrackedMode = isFollowingPhone ? 'motion' : 'manual';
  switch (event.type) {
    case 'search':
      // While the phone turns the view, the arrow guides the user to the result.
      return {
        selection: event.selection,
        cameraMode: isFollowingPhone ? 'motion' : 'tracking',
        isLaserOn: false,
      };
    case 'tap':
    case 'laserPick': {
      const isLaserOn = event.type === 'laserPick';
      if (!isSameSelection(state.selection, event.selection)) {
        return { selection: event.selection, cameraMode: untrackedMode, isLaserOn };
      }
      return isLaserOn === state.isLaserOn ? state : { ...state, isLaserOn };
    }
    case 'setCameraMode':
      return { ...state, cameraMode: event.cameraMode };
    case 'laserOff':
      return { ...state, isLaserOn: false };
    case 'clear':
      return { selection: null, cameraMode: untrackedMode, isLaserOn: false };
  }
}
