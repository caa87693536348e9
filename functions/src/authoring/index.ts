import type { FunctionArea } from '../common/types';
import { copyTest } from './copyTest';
import { extendTest } from './extendTest';
import { publishTest } from './publishTest';
import { withdrawTest } from './withdrawTest';

export const authoringArea: FunctionArea = {
  callables: { copyTest, extendTest, publishTest, withdrawTest },
};
