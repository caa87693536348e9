import type { AccountErrorCode } from './accounts/contract';
import type { AdminErrorCode } from './admin/contract';
import type { AuthoringErrorCode } from './authoring/contract';
import type { TestErrorCode } from './tests/contract';
import type { ClassErrorCode } from './classes/contract';
import type { StudyErrorCode } from './study/contract';
import type { ParentErrorCode } from './parents/contract';
import type { FeeErrorCode } from './fees/contract';
import type { DeletionErrorCode } from './deletion/contract';

export type CommonErrorCode =
  | 'unauthenticated'
  | 'permission_denied'
  | 'not_found'
  | 'invalid_request'
  | 'rate_limited'
  | 'not_configured'
  | 'offline'
  | 'timeout'
  | 'unknown';

export type DeviceErrorCode =
  | 'camera_denied'
  | 'camera_unavailable'
  | 'photos_denied'
  | 'image_too_large'
  | 'file_too_large'
  | 'file_not_utf8'
  | 'file_unreadable'
  | 'upload_failed'
  | 'download_failed';

export type ErrorCode =
  | CommonErrorCode
  | DeviceErrorCode
  | AccountErrorCode
  | AdminErrorCode
  | AuthoringErrorCode
  | TestErrorCode
  | ClassErrorCode
  | StudyErrorCode
  | ParentErrorCode
  | FeeErrorCode
  | DeletionErrorCode;

/** Values that the translated message interpolates. */
export type ErrorDetails = Record<string, string | number>;

/** An expected failure. Users see the translation of `code`; `message` is for logs. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

export type VendorService = 'sms' | 'push' | 'media' | 'live_video' | 'payments';

/** Rejects a call to a service for which the institute has connected no vendor. */
export function rejectNotConfigured(service: VendorService): Promise<never> {
  return Promise.reject(
    new AppError('not_configured', `no vendor is configured for service ${service}`, { service }),
  );
}
