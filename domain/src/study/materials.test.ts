import { buildMaterial } from '../../../tests/support/studyFactory';
import { DAY_MS } from '../time';
import { groupMaterials, isRecentlyUpdated, searchMaterials, sortMaterials } from './materials';

it.each([
  [7 * DAY_MS - 1, true],
  [7 * DAY_MS, false],
])('isRecentlyUpdated after %d ms is %s', (elapsedMs, expected) => {
  expect(isRecentlyUpdated(buildMaterial({ updatedAt: 0 }), elapsedMs)).toBe(expected);
});

it('sorts numbers in titles by value', () => {
  const materials = ['Part 10', 'part 2', 'Part 1'].map(title => buildMaterial({ title }));
  expect(sortMaterials(materials).map(({ title }) => title)).toEqual([
    'Part 1',
    'part 2',
    'Part 10',
  ]);
});

it('groups subjects that differ only in case', () => {
  const materials = ['Pharmacology', 'Midwifery', 'pharmacology'].map(subject =>
    buildMaterial({ subject }),
  );
  const groups = groupMaterials(materials, 'subject');
  expect(groups.map(group => [group.name, group.materials.length])).toEqual([
    ['Midwifery', 1],
    ['Pharmacology', 2],
  ]);
});

it.each([
  ['DIGOX', 1],
  ['cardiac  digoxin', 1],
  ['digoxin labour', 0],
  ['.*', 0],
])('searching for %j finds %d materials', (searchText, expectedCount) => {
  expect(searchMaterials([buildMaterial()], searchText)).toHaveLength(expectedCount);
});
