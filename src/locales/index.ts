import type { ErrorCode } from '@lamplight/domain';
import { en } from './en';
import { hi } from './hi';

// One file per area. The `errors` objects of all areas are merged, keyed by error code.
export const resources = {
  en: { translation: en satisfies { errors: Partial<Record<ErrorCode, string>> } },
  hi: { translation: hi },
};
