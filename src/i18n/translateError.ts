import { AppError, type ErrorDetails } from '@lamplight/domain';
import type { TFunction } from 'i18next';

/** Translates an ErrorCode or the code in a schema's issue message. */
export function translateErrorCode(t: TFunction, code: string, details: ErrorDetails = {}): string {
  return t(`errors.${code}`, { ...details, defaultValue: t('errors.unknown') });
}

export function translateError(t: TFunction, error: unknown): string {
  if (!(error instanceof AppError)) {
    return t('errors.unknown');
  }
  const code =
    error.code === 'not_configured' ? `not_configured_${error.details.service}` : error.code;
  return translateErrorCode(t, code, error.details);
}
