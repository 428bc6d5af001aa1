import { z } from 'zod';

/** The products have under 100 rows. Validating a huge array would block the UI for seconds. */
const MAX_ROW_COUNT = 1000;

const rowsSchema = z.array(z.unknown()).max(MAX_ROW_COUNT);
const tableSchema = z.tuple([z.array(z.string())], z.array(z.unknown()));

/** A NOAA time tag, as epoch milliseconds. It is UTC whether or not it ends in "Z". */
export const timeTagSchema = z
  .string()
  .transform((timeTag) => timeTag.replace(' ', 'T').replace(/Z?$/, 'Z'))
  .pipe(z.iso.datetime())
  .transform(Date.parse);

/** A number or numeric string. Null, other text and fill values outside the range become null. */
export function createMeasurementSchema(min: number, max: number) {
  return z.union([z.number(), z.string(), z.null()]).transform((cell) => {
    if (cell === null || String(cell).trim() === '') return null;
    const value = Number(cell);
    return value >= min && value <= max ? value : null;
  });
}

/**
 * Parses a NOAA JSON product, which is either an array of objects or a table with a header row.
 * Throws when `responseText` is neither or a row does not match `rowSchema`.
 */
export function parseNoaaRows<Row>(responseText: string, rowSchema: z.ZodType<Row>): Row[] {
  // NOAA sometimes pads a file with NUL bytes, and writes non-finite numbers as bare words.
  const json: unknown = JSON.parse(
    responseText
      .replaceAll('\0', '')
      .replace(/-?\b(NaN|Infinity)\b/g, 'null')
      .trim(),
  );
  const rows = rowsSchema.parse(json);
  const table = tableSchema.safeParse(rows);
  return z.array(rowSchema).parse(table.success ? convertTableToObjects(table.data) : rows);
}

function convertTableToObjects([header, ...rows]: z.infer<typeof tableSchema>) {
  return rows.map((row) => Object.fromEntries(header.map((name, index) => [name, row[index]])));
}
