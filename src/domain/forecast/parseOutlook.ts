import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { getStormLevel, KP_BIN_MS, MAX_KP } from './kp';
import { createMeasurementSchema } from './noaaJson';
import { getOutlookSections, type OutlookTable } from './outlookText';
import type { KpForecastBin, SpaceWeatherOutlook } from './types';
import { DAY_MS } from '../time/duration';

export interface ParsedOutlook {
  outlook: SpaceWeatherOutlook;
  /** The bulletin's Kp table, in time order. */
  bins: KpForecastBin[];
}

const SECTION_COUNT = 3;
const BINS_PER_DAY = DAY_MS / KP_BIN_MS;
const kpSchema = createMeasurementSchema(0, MAX_KP);

/** Parses NOAA's 3-day forecast bulletin. Throws when `responseText` is truncated or other text. */
export function parseOutlook(responseText: string, fetchedAt: number): ParsedOutlook {
  const text = responseText.replaceAll('\0', '').replace(/\r\n?/g, '\n').trim();
  const issuedUtc = parseIssueTime(text);
  const table = findKpTable(text);
  const firstDayMs = findDayStart(table.columns[0], issuedUtc);

  const binsByDay = table.columns.map((_column, dayIndex) =>
    table.rows.flatMap((row, rowIndex): KpForecastBin[] => {
      const kp = kpSchema.parse(row.cells[dayIndex].replace(/\(G\d\)/, ''));
      if (kp === null) return [];
      const startUtc = firstDayMs + dayIndex * DAY_MS + rowIndex * KP_BIN_MS;
      const endUtc = startUtc + KP_BIN_MS;
      const kind = endUtc <= issuedUtc ? 'observed' : 'predicted';
      return [{ startUtc, endUtc, kp, kind, fetchedAt }];
    }),
  );
  if (binsByDay.some((bins) => bins.length === 0)) {
    throw new Error("A column of the outlook's Kp table has no Kp value");
  }
  const [firstLevel, secondLevel, thirdLevel] = binsByDay.map((bins) =>
    getStormLevel(Math.max(...bins.map((bin) => bin.kp))),
  );

  return {
    outlook: { issuedUtc, text, gLevels: [firstLevel, secondLevel, thirdLevel], fetchedAt },
    bins: binsByDay.flat(),
  };
}

function parseIssueTime(text: string): number {
  const fields = /^:?Issued:\s+(\d{4})\s+(\w{3})\s+(\d\d?)\s+(\d{4})\s+UTC/m.exec(text) ?? [];
  const issueTime = moment.utc(
    fields.slice(1).join(' '),
    ['YYYY MMM DD HHmm', 'YYYY MMM D HHmm'],
    true,
  );
  if (!issueTime.isValid()) throw new Error('The outlook response has no valid "Issued" line');
  return issueTime.valueOf();
}

function findKpTable(text: string): OutlookTable {
  const sections = getOutlookSections({ text });
  const lastBlocks = sections.at(SECTION_COUNT - 1)?.blocks ?? [];
  if (!lastBlocks.some((block) => block.kind === 'paragraph' && block.isRationale)) {
    throw new Error('The outlook response ends before the rationale of its last section');
  }
  const table = sections[0].blocks.find((block) => block.kind === 'table');
  if (table?.rows.length !== BINS_PER_DAY) {
    throw new Error(`The outlook response has no Kp table of ${BINS_PER_DAY} rows`);
  }
  return table;
}

/** A column has no year, and a bulletin issued off schedule can be dated a day from its table. */
function findDayStart(column: string, issuedUtc: number): number {
  const day = [0, -1, 1]
    .map((dayOffset) => moment.utc(issuedUtc).startOf('day').add(dayOffset, 'days'))
    .find((candidate) => [candidate.format('MMM DD'), candidate.format('MMM D')].includes(column));
  if (!day) throw new Error(`The outlook's first column, "${column}", is not its date of issue`);
  return day.valueOf();
}
