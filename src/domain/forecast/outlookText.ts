import type { SpaceWeatherOutlook } from './types';

export interface OutlookParagraph {
  kind: 'paragraph';
  text: string;
  /** True for the forecaster's explanation, whose "Rationale:" label is removed from `text`. */
  isRationale: boolean;
}

export interface OutlookTable {
  kind: 'table';
  /** For example "NOAA Kp index breakdown Oct 15-Oct 17 2026". */
  caption: string;
  /** The three UTC days, for example "Oct 15". */
  columns: string[];
  /** For example the label "00-03UT" with the cells "4.33", "4.67 (G1)" and "2.00". */
  rows: { label: string; cells: string[] }[];
}

export type OutlookBlock = OutlookParagraph | OutlookTable;

export interface OutlookSection {
  /** For example "Geomagnetic Activity". */
  title: string;
  blocks: OutlookBlock[];
}

type OutlookText = Pick<SpaceWeatherOutlook, 'text'>;

const SECTION_START = /^[A-Z]\. NOAA /m;
const TITLE_SUFFIX = /( Observation)? and Forecast$/;
const RATIONALE_LABEL = /^Rationale: ?/i;
const TABLE_HEADER = /^(\w{3} \d\d?) (\w{3} \d\d?) (\w{3} \d\d?)$/;
const TABLE_CELL = String.raw` ([^ (]+(?: ?\(G\d\))?)`;
const TABLE_ROW = new RegExp(`^(.+?)${TABLE_CELL.repeat(3)}$`);

/** The bulletin without its file header, as sections of unwrapped paragraphs and tables. */
export function getOutlookSections({ text }: OutlookText): OutlookSection[] {
  const lines = text.split(/\r\n?|\n/).map((line) => line.replace(/\s+/g, ' ').trim());
  return lines.join('\n').split(SECTION_START).slice(1).map(parseSection);
}

/** The forecaster's explanation of the geomagnetic forecast, or else that section's prose. */
export function getTickerText(outlook: OutlookText): string {
  const blocks = getOutlookSections(outlook).at(0)?.blocks ?? [];
  const paragraphs = blocks.filter((block) => block.kind === 'paragraph');
  const rationaleIndex = paragraphs.findIndex((paragraph) => paragraph.isRationale);
  return paragraphs
    .slice(Math.max(rationaleIndex, 0))
    .map((paragraph) => paragraph.text)
    .join(' ');
}

function parseSection(sectionText: string): OutlookSection {
  const [heading, ...bodyLines] = sectionText.split('\n');
  const blockTexts = bodyLines.join('\n').match(/.+(\n.+)*/g) ?? [];
  const blocks: OutlookBlock[] = [];
  for (const lines of blockTexts.map((blockText) => blockText.split('\n'))) {
    const block = parseTable(lines) ?? parseParagraph(lines);
    const previousBlock = blocks.at(-1);
    if (block.kind === 'table' && previousBlock?.kind === 'paragraph') {
      blocks[blocks.length - 1] = { ...block, caption: previousBlock.text };
    } else {
      blocks.push(block);
    }
  }
  return { title: heading.replace(TITLE_SUFFIX, ''), blocks };
}

function parseTable([headerLine, ...rowLines]: string[]): OutlookTable | null {
  const columns = TABLE_HEADER.exec(headerLine)?.slice(1);
  if (!columns) return null;
  const rowMatches = rowLines.map((line) => TABLE_ROW.exec(line));
  if (!rowMatches.every((match) => match !== null)) return null;
  const rows = rowMatches.map(([, label, ...cells]) => ({ label, cells }));
  return { kind: 'table', caption: '', columns, rows };
}

function parseParagraph(lines: string[]): OutlookParagraph {
  const text = lines.join(' ');
  return {
    kind: 'paragraph',
    text: text.replace(RATIONALE_LABEL, ''),
    isRationale: RATIONALE_LABEL.test(text),
  };
}
