import type { FunctionArea } from '../common/types';
import { issueLinkCode } from './issueLinkCode';
import { redeemLinkCode } from './redeemLinkCode';
import { revokeParentLink } from './removeLinks';

export const parentArea: FunctionArea = {
  callables: { issueLinkCode, redeemLinkCode, revokeParentLink },
};
