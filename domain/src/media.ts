import { AppError } from './errors';

export const MEGABYTE = 1024 * 1024;
export const MAX_IMAGE_BYTES = 10 * MEGABYTE;
export const MAX_IMAGE_EDGE_PX = 1600;
export const JPEG_QUALITY_PERCENT = 80;

const BYTE_ORDER_MARK = /^\uFEFF/;

export function assertImageSize(sizeBytes: number): void {
  assertSize('image_too_large', sizeBytes, MAX_IMAGE_BYTES);
}

export function assertFileSize(sizeBytes: number, maxBytes: number): void {
  assertSize('file_too_large', sizeBytes, maxBytes);
}

function assertSize(
  code: 'image_too_large' | 'file_too_large',
  sizeBytes: number,
  maxBytes: number,
): void {
  if (sizeBytes > maxBytes) {
    throw new AppError(code, `sizeBytes must be at most ${maxBytes}, received ${sizeBytes}`, {
      maxMegabytes: maxBytes / MEGABYTE,
    });
  }
}

/** Decodes `bytes` without the byte order mark that Excel and Notepad write. */
export function decodeUtf8(bytes: ArrayLike<number>): string {
  const percentEncoded = Array.from(bytes, byte => `%${byte.toString(16).padStart(2, '0')}`);
  // UTF-16 text without a byte order mark is valid UTF-8, with NUL as every second byte.
  if (percentEncoded.includes('%00')) {
    throw new AppError('file_not_utf8', 'bytes contains NUL, so it is not UTF-8 text');
  }
  try {
    // decodeURIComponent rejects malformed UTF-8 in every engine; TextDecoder is not in all.
    return decodeURIComponent(percentEncoded.join('')).replace(BYTE_ORDER_MARK, '');
  } catch {
    throw new AppError('file_not_utf8', 'bytes contains a malformed UTF-8 sequence');
  }
}
