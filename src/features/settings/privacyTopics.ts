import type { IconName } from '@/components/Icon';

export interface PrivacyTopic {
  icon: IconName;
  title: string;
  /** Who receives the data, and when. */
  summary: string;
  paragraphs: readonly string[];
}

/** Update this whenever a request, or what the server stores or logs, changes. */
export const PRIVACY_TOPICS: readonly PrivacyTopic[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'Kept on your phone',
    summary: 'No account and no adverts',
    paragraphs: [
      'The oval, your chances and the sky are worked out on your phone. Your stations and settings are saved there, and in its backups if you make them. Your location is saved only if you make it a station.',
      'Each service below sees your internet address, as any website does.',
    ],
  },
  {
    icon: 'flash-outline',
    title: 'Storm alerts',
    summary: 'To the Ovalis server, once you turn them on',
    paragraphs: [
      'The server keeps a random ID, your phone’s push address, your storm level and the alerts of the last day. For each station with alerts on it keeps the position, rounded to 0.1°, and no name.',
      'Apple or Google delivers each alert, and so handles its text.',
      'Turning alerts off deletes all this from the server. From then on Ovalis sends only the random ID when you open it, to make sure.',
    ],
  },
  {
    icon: 'search-outline',
    title: 'Place search',
    summary: 'To the Ovalis server, as you type',
    paragraphs: [
      'The server looks up your words in its own list of places. It does not store them, log them or pass them on.',
    ],
  },
  {
    icon: 'map-outline',
    title: 'The map',
    summary: 'To Google, while you add or edit a station',
    paragraphs: [
      'Google Maps learns which area the map shows, which is around the station’s position. It also collects device and usage data under Google’s privacy policy.',
    ],
  },
  {
    icon: 'stats-chart-outline',
    title: 'Forecasts and satellites',
    summary: 'From NOAA and the Ovalis server, while the app is open',
    paragraphs: [
      'Forecasts come straight from NOAA when you open Ovalis and every 15 minutes after that. Satellite orbits come from the Ovalis server once a day. The requests are the same for everyone and carry no location or ID.',
    ],
  },
  {
    icon: 'open-outline',
    title: 'Web links',
    summary: 'To the site, when you tap one',
    paragraphs: [
      'Links open in your browser. The link for a place gives its coordinates to OpenStreetMap.',
    ],
  },
];
