interface Credit {
  title: string;
  attribution: string;
  url: string;
}

const STELLARIUM_CREDITS_URL = 'https://github.com/Stellarium/stellarium/blob/master/CREDITS.md';

/** Mirrors docs/data-credits.md. */
export const CREDIT_GROUPS: readonly { title: string; credits: readonly Credit[] }[] = [
  {
    title: 'Live data',
    credits: [
      {
        title: 'Kp forecast, outlook and solar wind',
        attribution: 'NOAA Space Weather Prediction Center',
        url: 'https://www.swpc.noaa.gov/',
      },
      { title: 'Satellite orbits', attribution: 'CelesTrak', url: 'https://celestrak.org/' },
    ],
  },
  {
    title: 'Aurora models',
    credits: [
      {
        title: 'Kp boundary oval',
        attribution: 'Feldstein and Starkov, as given by Sigernes et al. (2011)',
        url: 'https://doi.org/10.1051/swsc/2011003',
      },
      {
        title: 'Satellite-data oval',
        attribution: 'Hardy, Gussenhoven, Raistrick and McNeil (1987)',
        url: 'https://doi.org/10.1029/JA092iA11p12275',
      },
      {
        title: 'Zhang–Paxton oval',
        attribution: 'Zhang and Paxton (2008)',
        url: 'https://doi.org/10.1016/j.jastp.2008.03.008',
      },
      {
        title: 'Magnetic coordinates',
        attribution: 'IGRF-14, International Association of Geomagnetism and Aeronomy',
        url: 'https://www.ncei.noaa.gov/products/international-geomagnetic-reference-field',
      },
    ],
  },
  {
    title: 'Sky',
    credits: [
      {
        title: 'Sun, Moon and planets',
        attribution: 'Astronomy Engine, Don Cross',
        url: 'https://github.com/cosinekitty/astronomy',
      },
      {
        title: 'Bright stars and constellations',
        attribution: 'Hipparcos data from d3-celestial, Olaf Frohn',
        url: 'https://github.com/ofrohn/d3-celestial',
      },
      {
        title: 'Faint stars',
        attribution: 'Tycho-2 Catalogue, Høg et al. (2000)',
        url: 'https://cdsarc.cds.unistra.fr/viz-bin/cat/I/259',
      },
      {
        title: 'Star numbers',
        attribution: 'Bright Star Catalogue, Hoffleit and Warren (1991)',
        url: 'https://cdsarc.cds.unistra.fr/viz-bin/cat/V/50',
      },
      {
        title: 'Sounding rockets',
        attribution: 'GCAT, Jonathan McDowell',
        url: 'https://planet4589.org/space/gcat/',
      },
    ],
  },
  {
    title: 'Places',
    credits: [
      {
        title: 'Place search',
        attribution: 'GeoNames, CC BY 4.0. Shortened and rounded',
        url: 'https://www.geonames.org/',
      },
      {
        title: 'Time zone boundaries',
        attribution: 'timezone-boundary-builder, Evan Siroky',
        url: 'https://github.com/evansiroky/timezone-boundary-builder',
      },
      {
        title: 'Time zone rules',
        attribution: 'IANA time zone database',
        url: 'https://www.iana.org/time-zones',
      },
      {
        title: 'Compass declination',
        attribution: 'World Magnetic Model 2025, NOAA NCEI and the British Geological Survey',
        url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
      },
    ],
  },
  {
    title: 'Pictures',
    credits: [
      {
        title: 'Earth and city lights',
        attribution: 'NASA Blue Marble and Black Marble 2012. Resized and recoloured',
        url: 'https://earthobservatory.nasa.gov/',
      },
      { title: 'Moon', attribution: 'NASA and USGS', url: 'https://astrogeology.usgs.gov/' },
      {
        title: 'Milky Way',
        attribution: 'Axel Mellinger. Mirrored and shifted',
        url: STELLARIUM_CREDITS_URL,
      },
      { title: 'Mars', attribution: 'Courtesy NASA/JPL-Caltech', url: 'https://www.jpl.nasa.gov/' },
      { title: 'Jupiter', attribution: 'James Hastings-Trew', url: STELLARIUM_CREDITS_URL },
      {
        title: 'Other planets',
        attribution: 'Oleg Pluton, CC BY 4.0. Converted to JPEG',
        url: STELLARIUM_CREDITS_URL,
      },
    ],
  },
];
