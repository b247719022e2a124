import { getTextStyle } from '../typography';

test('body text doubles its size and line height at 200%', () => {
  expect(getTextStyle('body', 2)).toMatchObject({ fontSize: 32, lineHeight: 48 });
});

test('a title grows less than body text', () => {
  expect(getTextStyle('title', 2).fontSize).toBe(40);
});
