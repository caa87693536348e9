import type { z } from 'zod';
import { accountCallables, type AccountResponses } from './accounts/contract';
import { adminCallables, type AdminResponses } from './admin/contract';
import { authoringCallables, type AuthoringResponses } from './authoring/contract';
import { testCallables, type TestResponses } from './tests/contract';
import { classCallables, type ClassResponses } from './classes/contract';
import { notificationCallables } from './notifications/contract';
import { studyCallables } from './study/contract';
import { parentCallables, type ParentResponses } from './parents/contract';
import { chatCallables } from './chat/contract';
import { feeCallables, type FeeResponses } from './fees/contract';
import { deletionCallables, type DeletionResponses } from './deletion/contract';

export const FUNCTIONS_REGION = 'asia-south1';

/** Every callable's access policy and request schema, shared by the app and the functions. */
export const callableContracts = {
  ...accountCallables,
  ...adminCallables,
  ...authoringCallables,
  ...testCallables,
  ...classCallables,
  ...notificationCallables,
  ...studyCallables,
  ...parentCallables,
  ...chatCallables,
  ...feeCallables,
  ...deletionCallables,
};

type CallableResponses = AccountResponses &
  AdminResponses &
  AuthoringResponses &
  TestResponses &
  ClassResponses &
  ParentResponses &
  FeeResponses &
  DeletionResponses;

export type CallableName = keyof typeof callableContracts;

type RequestSchema<Name extends CallableName> = (typeof callableContracts)[Name]['requestSchema'];

/** The request as the app sends it. */
export type CallableInput<Name extends CallableName> = z.input<RequestSchema<Name>>;

/** The request after validation and normalization. */
export type CallableRequest<Name extends CallableName> = z.output<RequestSchema<Name>>;

export type CallableResponse<Name extends CallableName> = Name extends keyof CallableResponses
  ? CallableResponses[Name]
  : void;
