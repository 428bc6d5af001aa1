import { createStations } from './fixtures';
import { openTab, renderApp } from './renderApp';

/** Starts the app with `location` as its only station, or with none, and opens the Sky tab. */
export async function openSkyTab(location, { isoTime, settings = {}, services } = {}) {
  const fakeServices = await renderApp({
    nowMs: isoTime && Date.parse(isoTime),
    stored: { stations: location ? createStations(location) : [], settings },
    services,
  });
  await openTab('Sky');
  return fakeServices;
}
