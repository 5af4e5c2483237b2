import { normalizeSignInCode, parseEmail } from './credentials';

describe('parseEmail', () => {
  it.each([' User@Example.com ', 'ｕｓｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
    'normalizes %j',
    input => {
      expect(parseEmail(input)).toBe('user@example.com');
    },
  );

  it.each(['', 'user', 'user@example', 'a@example.com, b@example.com'])(
    'refuses %j',
    input => {
      expect(parseEmail(input)).toBeNull();
    },
  );

  it('refuses an address of more than 254 characters', () => {
    expect(parseEmail(`${'a'.repeat(243)}@example.com`)).toBeNull();
  });
});

describe('normalizeSignInCode', () => {
  it.each([
    '123 456',
    '123-456',
    '１２３４５６',
    'Code 123456, valid for 10 minutes',
  ])('extracts the code from %j', input => {
    expect(normalizeSignInCode(input)).toBe('123456');
  });
});
