import { lastEdited } from '../domain/lastEdited';

const NOW = new Date(2027, 0, 8, 15, 0);

test.each([
  [new Date(2027, 0, 8, 15, 5), 'Just now'],
  [new Date(2027, 0, 8, 14, 56), '4 min ago'],
  [new Date(2027, 0, 8, 9, 0), '6 h ago'],
  [new Date(2027, 0, 7, 23, 0), 'Yesterday'],
  [new Date(2027, 0, 3), 'Jan 3'],
  [new Date(2026, 11, 3), 'Dec 3, 2026'],
])('%s reads "%s"', (then, words) => {
  expect(lastEdited(then.toISOString(), NOW, 'en-US')).toBe(words);
});
