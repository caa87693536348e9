import { accountArea } from './accounts';
import { adminArea } from './admin';
import { authoringArea } from './authoring';
import { testArea } from './tests';
import { performanceArea } from './performance';
import { classArea } from './classes';
import { notificationArea } from './notifications';
import { studyArea } from './study';
import { parentArea } from './parents';
import { chatArea } from './chat';
import { feeArea } from './fees';
import { deletionArea } from './deletion';
import type { FunctionArea, Sweep } from './common/types';

export const areas: FunctionArea[] = [
  accountArea,
  adminArea,
  authoringArea,
  testArea,
  performanceArea,
  classArea,
  notificationArea,
  studyArea,
  parentArea,
  chatArea,
  feeArea,
  deletionArea,
];

export const callableHandlers: FunctionArea['callables'] = Object.assign(
  {},
  ...areas.map(area => area.callables),
);

export const sweeps: Record<string, Sweep> = Object.assign({}, ...areas.map(area => area.sweeps));
