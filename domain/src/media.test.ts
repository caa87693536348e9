import { assertFileSize, assertImageSize, decodeUtf8, MAX_IMAGE_BYTES, MEGABYTE } from './media';

describe('size limits', () => {
  it('accepts an image of exactly MAX_IMAGE_BYTES', () => {
    expect(() => assertImageSize(MAX_IMAGE_BYTES)).not.toThrow();
  });

  it('rejects an image one byte over MAX_IMAGE_BYTES', () => {
    expect(() => assertImageSize(MAX_IMAGE_BYTES + 1)).toThrow(
      expect.objectContaining({ code: 'image_too_large', details: { maxMegabytes: 10 } }),
    );
  });

  it('reports maxBytes in megabytes for a file over the limit', () => {
    expect(() => assertFileSize(3 * MEGABYTE, 2 * MEGABYTE)).toThrow(
      expect.objectContaining({ code: 'file_too_large', details: { maxMegabytes: 2 } }),
    );
  });
});

describe('decodeUtf8', () => {
  it.each(['', 'रक्तचाप 120/80 µg 🩺', '0.9% NaCl, 100%25\r\n'])('decodes %j', text => {
    expect(decodeUtf8(Buffer.from(text))).toBe(text);
  });

  it('removes the byte order mark', () => {
    expect(decodeUtf8(Buffer.from('\uFEFFquestion'))).toBe('question');
  });

  it.each([
    ['Windows-1252', Buffer.from('37 °C', 'latin1')],
    ['UTF-16 with a byte order mark', Buffer.from('\uFEFFप्रश्न', 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from('question', 'utf16le')],
    ['a truncated sequence', Buffer.from('प').subarray(0, 2)],
  ])('rejects %s', (_encoding, bytes) => {
    expect(() => decodeUtf8(bytes)).toThrow(expect.objectContaining({ code: 'file_not_utf8' }));
  });
});
