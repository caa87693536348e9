import { en } from './en';
import { hi } from './hi';

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

/** A singular form may spell out its count, so `count` is left out. */
function listPlaceholders(translation) {
  return flattenEntries(translation).flatMap(([key, text]) =>
    [...new Set(text.match(/{{(?!count)\w+/g))].map(placeholder => `${key} ${placeholder}`),
  );
}

it('has the same keys in English and Hindi', () => {
  const listKeys = translation =>
    flattenEntries(translation)
      .map(([key]) => key)
      .sort();
  expect(listKeys(hi)).toEqual(listKeys(en));
});

it('has the same placeholders in English and Hindi', () => {
  expect(listPlaceholders(hi).sort()).toEqual(listPlaceholders(en).sort());
});

it('defines each error code in one area only', () => {
  const { errors, ...areas } = en;
  const codes = Object.values(areas).flatMap(area => Object.keys(area.errors ?? {}));
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
