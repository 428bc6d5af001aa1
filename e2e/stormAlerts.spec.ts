import { getButton, getSwitch, getTab, openApp, searchPlaces } from './support/app';
import { expect, test, waitForServerPoll } from './support/fixtures';

test.use({ startTimeMs: null });

test('a place found by search and saved with alerts on gets exactly one push', async ({
  page,
  upstream,
}) => {
  await upstream.setKpValues(Array(24).fill(2));
  await waitForServerPoll(upstream);
  await openApp(page);
  await searchPlaces(page, 'tromso');
  await getButton(page, /^Tromsø .*Norway/).tap();
  await getSwitch(page, 'Storm alerts').tap();
  await getButton(page, 'Save').tap();
  await getTab(page, 'Settings').tap();
  await expect(page.getByLabel('Alert status: Active. Watching for 1 station')).toBeVisible();

  await upstream.injectPredictedKp(5.33);
  await expect.poll(upstream.listPushes).toHaveLength(1);
  await waitForServerPoll(upstream);

  expect(await upstream.listPushes()).toMatchObject([{ title: expect.stringContaining('G1') }]);
});
