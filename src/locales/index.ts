import type { ErrorCode } from '@lamplight/domain';
import { en } from './en';
import { hi } from './hi';

/** `not_configured` has one text per service, and `code_incorrect` one per plural form. */
type TranslatedErrorCode = Exclude<ErrorCode, 'not_configured' | 'code_incorrect'>;

// One file per area. The `errors` objects of all areas are merged, keyed by error code.
export const resources = {
  en: { translation: en satisfies { errors: Record<TranslatedErrorCode, string> } },
  hi: { translation: hi },
};
