/** Popular names that the catalogues lack. A star or constellation result shows the first one. */
type AliasTable = Partial<Record<string, string[]>>;

export const BODY_ALIASES: AliasTable = {
  venus: ['Evening Star', 'Morning Star'],
};

export const CONSTELLATION_ALIASES: AliasTable = {
  Cyg: ['Northern Cross'],
  Peg: ['Great Square'],
  Sgr: ['Teapot'],
  UMa: ['Big Dipper', 'Plough', 'Plow', 'Big Bear'],
  UMi: ['Little Dipper'],
};

export const STAR_ALIASES: AliasTable = {
  Alcyone: ['Pleiades', 'Seven Sisters', 'M45', 'Matariki'],
  Alnilam: ['Orion’s Belt', 'Orion Belt'],
  Polaris: ['North Star', 'Pole Star', 'Polar Star'],
  'Prima Hyadum': ['Hyades'],
  Shedar: ['Schedar'],
  Sirius: ['Dog Star'],
};
