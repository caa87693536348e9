interface LinkFields {
  /** The link code. */
  id: string;
  studentId: string;
  studentName: string;
  createdAt: number;
  /** When an unused code stops working. An active link does not expire. */
  expiresAt: number;
}

export interface PendingParentLink extends LinkFields {
  status: 'pending';
  parentId: null;
}

export interface ActiveParentLink extends LinkFields {
  status: 'active';
  parentId: string;
  parentName: string;
  linkedAt: number;
}

/** `parentLinks/{code}` */
export type ParentLink = PendingParentLink | ActiveParentLink;
