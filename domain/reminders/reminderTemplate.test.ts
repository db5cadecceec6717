import { fillReminderTemplate } from './reminderTemplate';

const VALUES = { name: 'أحمد', amount: 125_000, days: 0 };

test('fills every occurrence of each placeholder', () => {
  expect(fillReminderTemplate('{name}: {amount}, {days}, {name}', VALUES)).toBe(
    'أحمد: ₪\u00a01,250.00, 0, أحمد',
  );
});

test.each(['{amount}', '{days}', '$&', "$'", 'علي & أولاده #2'])('the name %j stays as it is', (name) => {
  expect(fillReminderTemplate('<{name}>', { ...VALUES, name })).toBe(`<${name}>`);
});

test('leaves an unknown placeholder in place', () => {
  expect(fillReminderTemplate('{shop} {name', VALUES)).toBe('{shop} {name');
});
