import { TROMSO } from '@test/fixtures';

import { getButton, getField, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const TONIGHT_ANSWER = /^Tonight: High chance \d\d:\d\d–\d\d:\d\d/;

test('a first-time user gets tonight’s answer for a searched place in three taps', async ({
  page,
}) => {
  await openApp(page);

  await getButton(page, 'Add a place').tap();
  await expect(getField(page, 'Search for a place')).toBeFocused();
  await page.keyboard.insertText('Tromsø');
  await getButton(page, /^Tromsø .*Norway/).tap();
  await getButton(page, 'Save').tap();

  await expect(page.getByText(TONIGHT_ANSWER)).toBeVisible();
});

test('a first-time user gets tonight’s answer for their location in one tap', async ({
  page,
  context,
}) => {
  await openApp(page);
  const locationButton = getButton(page, 'Use my location');
  await locationButton.waitFor();
  // Stands in for the permission dialog. Granted before launch, it would need no tap at all.
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: TROMSO.lat, longitude: TROMSO.lon });

  await locationButton.tap();

  await expect(page.getByText(TONIGHT_ANSWER)).toBeVisible();
});
