/** Writes assets/data/rockets.json from a table such as flights.csv in this directory. */
import { parse } from 'csv-parse/sync';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { RocketTrajectory } from '@/domain/rockets/rockets';

import { computeBallisticArc } from './ballisticArc';

type FlightRow = Record<string, string>;

function createTrajectory(row: FlightRow): RocketTrajectory {
  const site = { name: row.site, lat: Number(row.site_lat), lon: Number(row.site_lon) };
  const apogeeKm = Number(row.apogee_km);
  const azimuthDeg = Number(row.modelled_azimuth_deg);
  const rangeKm = Number(row.modelled_range_km);
  const points = computeBallisticArc({ site, apogeeKm, azimuthDeg, rangeKm }).map((point) => ({
    t: Math.round(point.t),
    lat: Number(point.lat.toFixed(4)),
    lon: Number(point.lon.toFixed(4)),
    altKm: Number(point.altKm.toFixed(1)),
  }));
  return {
    id: row.id,
    name: row.name,
    launchUtc: Date.parse(row.launch_utc),
    site,
    vehicle: row.vehicle,
    apogeeKm,
    modelled: { azimuthDeg, rangeKm, flightTimeS: points[points.length - 1].t },
    points,
  };
}

const [tablePath] = process.argv.slice(2);
if (!tablePath) throw new Error('Usage: generateRockets.ts FLIGHTS_CSV');

const rows = parse<FlightRow>(readFileSync(tablePath), { columns: true });
writeFileSync(
  path.join(__dirname, '../../assets/data/rockets.json'),
  JSON.stringify(rows.map(createTrajectory)),
);
