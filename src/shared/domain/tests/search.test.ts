import { namedLike } from '../search';

const NAMES = ['2×4 studs', '2 X 6 STUD', '½” board', '5/8″ board', 'Café'];

test.each([
  ['', NAMES],
  [' ', NAMES],
  ['2x4', ['2×4 studs']],
  ['stud 2x6', ['2 X 6 STUD']],
  ['1/2"', ['½” board']],
  ['board 5/8"', ['5/8″ board']],
  ['cafe', ['Café']],
  ['cafe board', []],
])('a search for %j finds %j', (search, found) => {
  const all = NAMES.map(name => ({ name }));
  expect(namedLike(all, search).map(({ name }) => name)).toEqual(found);
});
