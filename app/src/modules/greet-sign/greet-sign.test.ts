import fc from 'fast-check';
import { isDrawnInWhite, readLogo } from './logo-file';
import { signBrand } from './sign-brand';
import { fitText, spacingFor } from './text-fit';

describe('the brand on the sign', () => {
  const operator = { name: 'Harbor Livery', logoUrl: 'harbor.svg' };

  test.each([
    ['Northgate', 'north.svg', { name: 'Northgate', logoUrl: 'north.svg' }],
    ['Northgate', null, { name: 'Northgate', logoUrl: null }],
    [null, 'north.svg', operator],
    [null, null, operator],
  ])(
    'company %s with logo %s shows %j',
    (passengerCompany, passengerCompanyLogoUrl, brand) => {
      expect(
        signBrand({ passengerCompany, passengerCompanyLogoUrl }, operator),
      ).toEqual(brand);
    },
  );
});

test('any name fills its room one way, overflows it neither way, and keeps its words whole', () => {
  const emsOf = text => text.length * 0.6;
  const names = fc.array(fc.stringMatching(/^[a-zé]{1,20}$/), {
    minLength: 1,
    maxLength: 8,
  });
  const rooms = fc.record({
    width: fc.integer({ min: 300, max: 1200 }),
    height: fc.integer({ min: 100, max: 700 }),
  });
  fc.assert(
    fc.property(names, rooms, (words, room) => {
      const name = ` ${words.join('  ')} `;
      const { lines, fontSize } = fitText(name, room, emsOf);
      const filled = Math.max(
        (Math.max(...lines.map(emsOf)) * fontSize) / room.width,
        (lines.length * spacingFor(name).pitch * fontSize) / room.height,
      );
      expect(lines.join(' ')).toBe(words.join(' '));
      expect(lines.length).toBeLessThanOrEqual(3);
      expect(filled).toBeGreaterThan(0.97);
      expect(filled).toBeLessThan(1.0001);
    }),
    { seed: 9 },
  );
});

test.each([
  ['\ufeff<?xml version="1.0"?><!-- Drawn --><!DOCTYPE svg><svg/>', 'svg'],
  ['<!doctype html><html><svg/></html>', undefined],
  ['GIF89a', undefined],
  [[0xff, 0xd8, 0xff, 0xe0, 0, 16], undefined],
  ['', undefined],
])('the file %j is read as %s', (content, format) => {
  expect(readLogo(Uint8Array.from(Buffer.from(content)))?.format).toBe(format);
});

test.each([
  ['<svg fill="none"><path fill="white"/>', true],
  ['<style>.a{fill:#FEFEFE}</style>', true],
  ['<path style="stroke: rgb(255, 255, 255)"/>', true],
  ['<rect fill="#14406B"/><path fill="#fff"/>', false],
  ['<path fill-rule="evenodd"/>', false],
])('%s is drawn in white: %s', (xml, inWhite) => {
  expect(isDrawnInWhite(xml)).toBe(inWhite);
});
