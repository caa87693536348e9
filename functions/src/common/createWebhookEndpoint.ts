import { AppError, type ErrorCode } from '@lamplight/domain';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import type { IncomingHttpHeaders } from 'node:http';

export interface Webhook {
  /** The exact bytes that the vendor signed. */
  rawBody: Buffer;
  headers: IncomingHttpHeaders;
}

const HTTP_STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  permission_denied: 401,
  not_found: 404,
  invalid_request: 409,
  not_configured: 501,
};

/** Any status but 204 asks the vendor to send the webhook again. */
export function createWebhookEndpoint(
  handleWebhook: (webhook: Webhook) => Promise<void>,
): HttpsFunction {
  return onRequest(async ({ rawBody = Buffer.alloc(0), headers }, response) => {
    try {
      await handleWebhook({ rawBody, headers });
      response.sendStatus(204);
    } catch (error) {
      const status = error instanceof AppError && HTTP_STATUS_BY_ERROR_CODE[error.code];
      if (!status) {
        throw error;
      }
      response.sendStatus(status);
    }
  });
}
