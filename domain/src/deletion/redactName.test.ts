import { redactName } from './redactName';

it.each([
  ['Hostel fee for ASHA verma', 'Asha Verma', 'Hostel fee for … …'],
  ["Asha's books", 'Asha Verma', "…'s books"],
  ['Ashadha month tuition', 'Asha Verma', 'Ashadha month tuition'],
  ['प्रिया की फ़ीस', 'प्रिया श्रीवास्तव', '… की फ़ीस'],
])('redacts %j for the name %j', (text, name, expectedText) => {
  expect(redactName(text, name)).toBe(expectedText);
});
