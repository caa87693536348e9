import { buildSearchTokens, toSearchToken } from './peopleSearch';

const tokens = buildSearchTokens({
  name: 'Asha Kumari Verma',
  phone: '+919876543210',
  email: 'asha.v@example.com',
});

it.each([
  'a',
  'ASHA',
  ' asha  kum',
  'verma',
  'Asha Verma',
  '98765',
  '+91 98765 43210',
  '098765-43210',
  '3210',
  'Asha.V@ex',
])('finds the person by %j', searchText => {
  expect(tokens).toContain(toSearchToken(searchText));
});

it.each(['zoya', 'asha x', '91234'])('does not find the person by %j', searchText => {
  expect(tokens).not.toContain(toSearchToken(searchText));
});

it('finds a Hindi name by its last word', () => {
  expect(buildSearchTokens({ name: 'प्रिया श्रीवास्तव', phone: null, email: null })).toContain(
    toSearchToken('श्री'),
  );
});

it('finds an email that is longer than a token', () => {
  const email = `${'a'.repeat(50)}@example.com`;
  expect(buildSearchTokens({ name: 'Asha', phone: null, email })).toContain(toSearchToken(email));
});
