import path from 'node:path';
import { z } from 'zod';

import { getAngleBetween } from '@/domain/geo/vector';
import type { Constellation } from '@/domain/stars/constellations';
import { getJ2000Direction, type CatalogPosition } from '@/domain/stars/star';

import type { BrightStar } from './brightStarTable';
import { coordinatesSchema, readFeatures } from './sourceCatalogs';

const MAX_VERTEX_DISTANCE_DEG = 0.02;

/** Where the source departs from the IAU's Latin, or gives no usual English name. */
const NAME_CORRECTIONS: Record<string, Partial<Constellation>> = {
  And: { englishName: 'Chained Maiden' },
  Aqr: { englishName: 'Water Bearer' },
  Cae: { englishName: 'Chisel' },
  Cap: { englishName: 'Sea Goat' },
  Cas: { englishName: 'Seated Queen' },
  Cep: { englishName: 'King' },
  CrA: { name: 'Corona Australis', genitive: 'Coronae Australis' },
  Cru: { genitive: 'Crucis', englishName: 'Southern Cross' },
  Eri: { englishName: 'River' },
  Hyi: { englishName: 'Lesser Water Snake' },
  Lib: { englishName: 'Scales' },
  Men: { englishName: 'Table Mountain' },
  Oph: { englishName: 'Serpent Bearer' },
  Ori: { englishName: 'Hunter' },
  Peg: { englishName: 'Winged Horse' },
  Pup: { englishName: 'Stern' },
  Ser: { name: 'Serpens' },
  UMa: { englishName: 'Great Bear' },
  UMi: { englishName: 'Little Bear' },
};

const nameSchema = z.string().transform((name) => name.replace(/\s/g, ' '));
const labelSchema = z.object({
  id: z.string(),
  properties: z.object({
    name: nameSchema,
    gen: nameSchema,
    en: nameSchema,
    rank: z.coerce.number(),
  }),
  geometry: z.object({ coordinates: coordinatesSchema }),
});
const figureSchema = z.object({
  id: z.string(),
  geometry: z.object({ coordinates: z.array(z.array(coordinatesSchema)) }),
});

function findVertexHr(vertex: CatalogPosition, brightStars: BrightStar[]): number {
  const direction = getJ2000Direction(vertex);
  const match = brightStars.find(
    (star) => getAngleBetween(direction, getJ2000Direction(star)) < MAX_VERTEX_DISTANCE_DEG,
  );
  if (!match) throw new Error(`No bright star at ra ${vertex.ra}, dec ${vertex.dec}`);
  return match.hr;
}

export function readConstellations(directory: string, brightStars: BrightStar[]): Constellation[] {
  const labels = readFeatures(path.join(directory, 'constellations.json'), labelSchema);
  const figures = readFeatures(path.join(directory, 'constellations.lines.json'), figureSchema);

  // Serpens has two features in each file. It keeps the first label and both figures.
  return labels
    .filter((label) => label === labels.find(({ id }) => id === label.id))
    .map(({ id, properties, geometry: { coordinates } }) => ({
      id,
      name: properties.name,
      genitive: properties.gen,
      englishName: properties.en,
      rank: properties.rank,
      labelPosition: { ra: Number(coordinates.ra.toFixed(2)), dec: coordinates.dec },
      lines: figures
        .filter((figure) => figure.id === id)
        .flatMap((figure) => figure.geometry.coordinates)
        .map((line) => line.map((vertex) => findVertexHr(vertex, brightStars))),
      ...NAME_CORRECTIONS[id],
    }));
}
