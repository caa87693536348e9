import type { ReactNode } from 'react';
import type { Test } from '@lamplight/domain';

export function TestActions(_props: { test: Test }): ReactNode {
  return null;
}
