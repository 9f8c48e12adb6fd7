import {
  formatInviteCode,
  normalizeInviteCode,
  parseInviteLink,
} from './inviteCodes';

describe('normalizeInviteCode', () => {
  test('ignores case, spaces and hyphens', () => {
    expect(normalizeInviteCode(' k7qm-2x fa')).toBe('K7QM2XFA');
  });

  test('drops characters beyond the code length', () => {
    expect(normalizeInviteCode('K7QM2XFA99')).toBe('K7QM2XFA');
  });
});

describe('formatInviteCode', () => {
  test.each([
    ['K7QM', 'K7QM'],
    ['K7QM2', 'K7QM 2'],
    ['K7QM2XFA', 'K7QM 2XFA'],
  ])('shows %s as %s', (code, expectedText) => {
    expect(formatInviteCode(code)).toBe(expectedText);
  });
});

describe('parseInviteLink', () => {
  test('returns the code in upper case', () => {
    expect(parseInviteLink('vozi://join/k7qm2xfa?source=mail')).toBe(
      'K7QM2XFA',
    );
  });

  test.each([
    'vozi://join/K7QM',
    'vozi://join/K7QM2XFA9',
    'vozi://rides/K7QM2XFA',
    'other://join/K7QM2XFA',
  ])('returns null for %s', url => {
    expect(parseInviteLink(url)).toBeNull();
  });
});
