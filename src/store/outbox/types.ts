import type { ErrorCode, ErrorDetails } from '@lamplight/domain';
import type { LocalFile } from '../../services/types';
import type { UserScope } from '../userScope';

/** A file of an item. `url` is null until the upload ends; `file` is null for an earlier upload. */
export type Attachment = { file: LocalFile; url: null } | { file: LocalFile | null; url: string };

/** An AppError in a form that can be persisted. */
export interface OutboxFailure {
  code: ErrorCode;
  details: ErrorDetails;
}

export interface OutboxItem<Payload = unknown> {
  /** Generated before the first attempt, so that every attempt addresses the same document. */
  id: string;
  kind: string;
  /** Items with the same `queueId` are sent in order. A failed item blocks those after it. */
  queueId: string;
  payload: Payload;
  attachments: Attachment[];
  createdAt: number;
  /** Null while the item is pending. */
  failure: OutboxFailure | null;
}

/** Writes the items of one kind. `Payload` must be serializable as JSON. */
export interface OutboxSender<Payload> {
  /** Persisted with each item, and a segment of its attachments' media path. */
  kind: string;
  /** Must be idempotent: an attempt whose response was lost runs again. */
  send(item: { id: string; payload: Payload; urls: string[] }, scope: UserScope): Promise<void>;
}
