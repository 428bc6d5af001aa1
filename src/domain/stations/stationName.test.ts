import { createUniqueName, normalizeStationName, validateStationName } from './stationName';

test('a name loses outer, repeated and invisible spaces', () => {
  expect(normalizeStationName('\u200b Camp\u00a0\n A ')).toBe('Camp A');
});

test('a megabyte of combining marks is refused', () => {
  const name = normalizeStationName(`a${'\u0301\u0316'.repeat(250_000)}`);
  expect(validateStationName(name, [])).toBe('Name must be 40 characters or fewer');
});

test('an empty name is refused', () => {
  expect(validateStationName('', [])).toBe('Name is required');
});

describe.each(['a', 'e\u0301', '🇳🇴', '👨‍👩‍👧‍👦'])('a name made of %s', (character) => {
  test('can have 40 characters', () => {
    expect(validateStationName(character.repeat(40), [])).toBeUndefined();
  });

  test('cannot have 41 characters', () => {
    expect(validateStationName(character.repeat(41), [])).toBe(
      'Name must be 40 characters or fewer',
    );
  });
});

test.each([
  ['TROMSØ', 'Tromsø'],
  ['Reykjavi\u0301k', 'Reykjav\u00edk'],
  ['GROSSGLOCKNER', 'Großglockner'],
  ['Ｃａｍｐ', 'camp'],
])('%s duplicates %s', (name, otherName) => {
  expect(validateStationName(name, [otherName])).toBe('You already have a station with this name');
});

test('names that differ in a diacritic are distinct', () => {
  expect(validateStationName('Åre', ['Are'])).toBeUndefined();
});

test('a taken name gets the first free number', () => {
  expect(createUniqueName('Camp', ['camp', 'Camp (2)'])).toBe('Camp (3)');
});

test('a numbered name stays within 40 characters', () => {
  const name = 'a'.repeat(40);
  expect(createUniqueName(name, [name])).toBe(`${'a'.repeat(36)} (2)`);
});
