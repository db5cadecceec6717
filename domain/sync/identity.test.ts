import { extractCode, parseIdentity } from './identity';

describe('parseIdentity', () => {
  test.each([
    ['phone', '٠٥٩٩ ٠٠٠ ٠٠١', '+970599000001'],
    ['phone', '052-1234567', '+972521234567'],
    ['email', ' \u200fShop@Example.com ', 'shop@example.com'],
  ])('normalizes the %s %s', (kind, text, expected) => {
    expect(parseIdentity(kind, text)).toEqual({ ok: true, value: expected });
  });

  test.each([
    ['phone', '', 'empty'],
    ['phone', '022345678', 'invalid'],
    ['email', ' ', 'empty'],
    ['email', 'shop@example', 'invalid'],
    ['email', 'my shop@example.com', 'invalid'],
  ])('refuses the %s "%s" as %s', (kind, text, error) => {
    expect(parseIdentity(kind, text)).toEqual({ ok: false, error });
  });
});

describe('extractCode', () => {
  test.each([
    ['12', '12'],
    ['١٢٣٤٥٦', '123456'],
    ['123 456', '123456'],
    ['1234567', '123456'],
    ['صالح 10 دقائق: 654321', '654321'],
  ])('reads %s as %s', (text, expected) => {
    expect(extractCode(text)).toBe(expected);
  });
});
