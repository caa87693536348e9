import { getFirstName } from './getFirstName';

it.each([
  ['Asha Kumari Verma', 'Asha'],
  ['Dr. Meera Nair', 'Meera'],
  ['K. S. Lakshmi', 'Lakshmi'],
  ['डॉ. प्रिया श्रीवास्तव', 'प्रिया'],
  ['A. K.', 'A. K.'],
])('shortens %s to %s', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});
