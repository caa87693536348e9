import { linkCodeSchema } from './linkCode';

it.each(['ABCD2345', ' abcd 2345\n', 'abcd-2345', '\u200eABCD २३४५'])('accepts %j', text => {
  expect(linkCodeSchema.parse(text)).toBe('ABCD2345');
});

it('takes the code from a pasted share message', () => {
  const message = "Follow ASHA RAJE's scores. Enter this link code: ABCD 2345 It works once.";
  expect(linkCodeSchema.parse(message)).toBe('ABCD2345');
});

it.each([
  ['  ', 'required'],
  ['ABCD234', 'link_code_malformed'],
  ['ABCD23456', 'link_code_malformed'],
  ['ABCD2340', 'link_code_malformed'],
  ['ABC/2345', 'link_code_malformed'],
])('refuses %j with %s', (text, errorCode) => {
  expect(linkCodeSchema.safeParse(text).error?.issues[0]?.message).toBe(errorCode);
});
