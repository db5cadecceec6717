import { parseDateWindow, parseReminderTemplate, parseTolerance } from './settingsInput';

test.each([
  ['', 0],
  ['0', 0],
  ['٢٫٥', 250],
])('the tolerance %j is %i agorot', (text, value) => {
  expect(parseTolerance(text)).toEqual({ ok: true, value });
});

test('a tolerance above the limit is refused', () => {
  expect(parseTolerance('1000.01')).toEqual({ ok: false, error: 'too_large' });
});

test.each([
  ['0', 0],
  ['١٤', 14],
])('the date window %j is %i days', (text, value) => {
  expect(parseDateWindow(text)).toEqual({ ok: true, value });
});

test.each(['', '91', '-1', '1.5'])('the date window %j is refused', (text) => {
  expect(parseDateWindow(text).ok).toBe(false);
});

test.each(['عليك {amout}', 'عليك {amount', '{{name}}'])(
  'the template %j has an unknown placeholder',
  (text) => {
    expect(parseReminderTemplate(text)).toEqual({ ok: false, error: 'unknown_placeholder' });
  },
);
