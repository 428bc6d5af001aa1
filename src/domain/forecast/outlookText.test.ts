import fc from 'fast-check';

import { YEAR_END_BULLETIN } from '@test/yearEndBulletin';

import { getOutlookSections, getTickerText } from './outlookText';

const OUTLOOK = { text: YEAR_END_BULLETIN };

describe('getTickerText', () => {
  test('is the geomagnetic rationale on one line', () => {
    expect(getTickerText(OUTLOOK)).toBe(
      'A fast CME may cause G4 (Severe) storming on 01 Jan. Quiet conditions follow.',
    );
  });

  test('includes a second paragraph of the rationale', () => {
    const text = YEAR_END_BULLETIN.replace('  Quiet', '\n\nQuiet');
    expect(getTickerText({ text })).toMatch(/01 Jan\. Quiet conditions follow\.$/);
  });

  test("is the section's whole prose when the rationale's label is mistyped", () => {
    const text = YEAR_END_BULLETIN.replace('Rationale:', 'Rational:');
    expect(getTickerText({ text })).toMatch(/^The highest Kp .* Quiet conditions follow\.$/);
  });
});

describe('getOutlookSections', () => {
  test('titles the three sections', () => {
    expect(getOutlookSections(OUTLOOK).map((section) => section.title)).toEqual([
      'Geomagnetic Activity',
      'Solar Radiation Activity',
      'Radio Blackout Activity',
    ]);
  });

  test('splits a section into paragraphs and a captioned table', () => {
    expect(getOutlookSections(OUTLOOK)[2].blocks).toEqual([
      { kind: 'paragraph', text: 'There was one R1 blackout.', isRationale: false },
      {
        kind: 'table',
        caption: 'Radio Blackout Forecast for Dec 31-Jan 02 2027',
        columns: ['Dec 31', 'Jan 01', 'Jan 02'],
        rows: [
          { label: 'R1-R2', cells: ['60%', '55%', '50%'] },
          { label: 'R3 or greater', cells: ['10%', '5%', '1%'] },
        ],
      },
      { kind: 'paragraph', text: 'More M-class flares are likely.', isRationale: true },
    ]);
  });

  test('keeps a storm level in the cell of its Kp', () => {
    expect(getOutlookSections(OUTLOOK)[0].blocks[1].rows[0]).toEqual({
      label: '00-03UT',
      cells: ['0.00', '8.67 (G4)', '4.33'],
    });
  });

  test('keeps a table with an incomplete row as text', () => {
    const text = YEAR_END_BULLETIN.replace('55%', '');
    expect(getOutlookSections({ text })[2].blocks[2].text).toContain('R1-R2 60% 50%');
  });

  test('unwraps a paragraph wherever its lines break', () => {
    const words = 'There was one R1 blackout.'.split(' ');
    const arbitrarySeparators = fc.array(fc.constantFrom(' ', '  ', '\n', ' \r\n'), {
      minLength: words.length,
    });
    fc.assert(
      fc.property(arbitrarySeparators, (separators) => {
        const wrapped = words.map((word, index) => word + separators[index]).join('');
        const text = YEAR_END_BULLETIN.replace(words.join(' '), wrapped);
        expect(getOutlookSections({ text })[2].blocks[0].text).toBe('There was one R1 blackout.');
      }),
    );
  });
});
