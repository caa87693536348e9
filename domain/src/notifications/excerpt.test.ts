import { createExcerpt } from './excerpt';

it('joins lines with single spaces', () => {
  expect(createExcerpt(' Join at 10.\n\nBring notes. ')).toBe('Join at 10. Bring notes.');
});

it('keeps a text of exactly 120 code points whole', () => {
  expect(createExcerpt('🙏'.repeat(120))).toBe('🙏'.repeat(120));
});

it('shortens a longer text without splitting a surrogate pair', () => {
  expect(createExcerpt(`a${'🙏'.repeat(120)}`)).toBe(`a${'🙏'.repeat(119)}…`);
});
