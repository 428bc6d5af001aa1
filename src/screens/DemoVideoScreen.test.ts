import { act, screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp, setAppState } from '@test/renderApp';

const getPlayer = () => screen.getByLabelText('A captioned tour of Ovalis').props.player;
const emitStatus = (status) => act(async () => getPlayer().emitStatus(status));

beforeEach(async () => {
  await renderApp();
  await openTab('Settings');
  await pressControl(/Demonstration video/);
});

test('the video plays when the screen opens', () => {
  expect(getPlayer().playing).toBe(true);
});

test('a spinner shows until the video is ready', async () => {
  expect(screen.getByLabelText('Loading the video')).toBeOnTheScreen();
  await emitStatus('readyToPlay');
  expect(screen.queryByLabelText('Loading the video')).toBeNull();
});

test('the video pauses in the background', async () => {
  await setAppState('background');
  expect(getPlayer().playing).toBe(false);
});

test('a playback error is explained', async () => {
  await emitStatus('error');
  expect(screen.getByText('The video could not be played')).toBeOnTheScreen();
});

test('trying again loads the video in a new player', async () => {
  await emitStatus('error');
  await pressControl('Try again');
  expect(getPlayer()).toMatchObject({ status: 'loading', playing: true });
});
