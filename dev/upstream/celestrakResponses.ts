/** Typical orbits of three real satellites. Their positions along the orbit are arbitrary. */
const SAMPLE_SATELLITES = [
  {
    groups: ['stations', 'visual'],
    elements: {
      OBJECT_NAME: 'ISS (ZARYA)',
      OBJECT_ID: '1998-067A',
      NORAD_CAT_ID: 25544,
      MEAN_MOTION: 15.5,
      ECCENTRICITY: 0.0005,
      INCLINATION: 51.64,
      RA_OF_ASC_NODE: 200,
    },
  },
  {
    groups: ['science', 'visual'],
    elements: {
      OBJECT_NAME: 'HST',
      OBJECT_ID: '1990-037B',
      NORAD_CAT_ID: 20580,
      MEAN_MOTION: 15.3,
      ECCENTRICITY: 0.0002,
      INCLINATION: 28.47,
      RA_OF_ASC_NODE: 80,
    },
  },
  {
    groups: ['weather'],
    elements: {
      OBJECT_NAME: 'NOAA 20 (JPSS-1)',
      OBJECT_ID: '2017-073A',
      NORAD_CAT_ID: 43013,
      MEAN_MOTION: 14.195,
      ECCENTRICITY: 0.0001,
      INCLINATION: 98.75,
      RA_OF_ASC_NODE: 310,
    },
  },
];

const COMMON_ELEMENTS = {
  ARG_OF_PERICENTER: 90,
  MEAN_ANOMALY: 270,
  EPHEMERIS_TYPE: 0,
  CLASSIFICATION_TYPE: 'U',
  ELEMENT_SET_NO: 999,
  REV_AT_EPOCH: 1,
  BSTAR: 0.0001,
  MEAN_MOTION_DOT: 0,
  MEAN_MOTION_DDOT: 0,
};

/** CelesTrak's OMM JSON for `group`, with every epoch at the start of the UTC day of `nowMs`. */
export function createElementSetsResponse(nowMs: number, group: string): string {
  const epoch = `${new Date(nowMs).toISOString().split('T')[0]}T00:00:00.000000`;
  const elementSets = SAMPLE_SATELLITES.filter(({ groups }) => groups.includes(group)).map(
    ({ elements }) => ({ ...elements, ...COMMON_ELEMENTS, EPOCH: epoch }),
  );
  return elementSets.length > 0 ? JSON.stringify(elementSets) : `Invalid query: GROUP=${group}`;
}
