import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openTab, renderApp } from './renderApp';

/** Takes the options of `renderApp` and returns the services. */
export async function renderStationsTab(options) {
  const services = await renderApp(options);
  await openTab('Stations');
  return services;
}

export function getStationRow(name) {
  return screen.getByLabelText(new RegExp(`^${name}, `));
}

/** The names in the Stations tab, from top to bottom. */
export function getStationNames() {
  const rows = screen.queryAllByHintText(/sky from this station/);
  return rows.map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

/** Jest has no layout for the swipeable to measure, so this fires the event that ends a swipe. */
export async function swipeStationRow(name) {
  fireEvent(getStationRow(name), 'swipeableOpen');
  await advanceTime(0);
}

/** `textByLabel` maps the label of each field to its new text. */
export function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}
