import { INITIAL_INTERACTION, reduceInteraction } from './interaction';

const MARS = { kind: 'body', body: 'mars' };
const MOON = { kind: 'body', body: 'moon' };
const TRACKING_MARS = { selection: MARS, cameraMode: 'tracking', isLaserOn: false };

test('a search does not take the view away from the phone’s motion', () => {
  const state = { ...INITIAL_INTERACTION, cameraMode: 'motion' };
  expect(reduceInteraction(state, { type: 'search', selection: MARS }).cameraMode).toBe('motion');
});

test('tapping another object stops tracking', () => {
  const state = TRACKING_MARS;
  expect(reduceInteraction(state, { type: 'tap', selection: MOON }).cameraMode).toBe('manual');
});

test('the laser on the tracked object keeps tracking it', () => {
  const state = reduceInteraction(TRACKING_MARS, {
    type: 'laserPick',
    selection: { ...MARS },
  });
  expect(state).toMatchObject({ cameraMode: 'tracking', isLaserOn: true });
});
