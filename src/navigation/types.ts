import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AdminRoutes } from './routes/admin';
import type { AuthoringRoutes } from './routes/authoring';
import type { ClassRoutes } from './routes/classes';
import type { AdminInvoiceFilter, FeeRoutes } from './routes/fees';
import type { MessagingRoutes } from './routes/messaging';
import type { ParentRoutes } from './routes/parents';
import type { PerformanceRoutes } from './routes/performance';
import type { ReportRoutes } from './routes/reports';
import type { SettingsRoutes } from './routes/settings';
import type { StudyRoutes } from './routes/study';
import type { TestRoutes } from './routes/tests';

export type TabName =
  | 'Home'
  | 'Classes'
  | 'Tests'
  | 'Doubts'
  | 'Inbox'
  | 'Chat'
  | 'Fees'
  | 'Batches'
  | 'People'
  | 'More';

export type InboxSection = 'doubts' | 'submissions' | 'chat';

export type TabRoutes = Record<Exclude<TabName, 'Inbox' | 'Fees'>, undefined> & {
  Fees: { filter: AdminInvoiceFilter } | undefined;
  Inbox: { section: InboxSection } | undefined;
};

export type AuthRoutes = {
  PhoneSignIn: undefined;
  VerifyCode: { phone: string };
  EmailSignIn: undefined;
  EmailSignUp: undefined;
  PasswordReset: { email: string };
};

export type MainRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AdminRoutes &
  AuthoringRoutes &
  ClassRoutes &
  FeeRoutes &
  MessagingRoutes &
  ParentRoutes &
  PerformanceRoutes &
  ReportRoutes &
  SettingsRoutes &
  StudyRoutes &
  TestRoutes;

export type ScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<MainRoutes, Name>;

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

export type ScreenMap<Routes> = {
  [Name in keyof Routes & keyof MainRoutes]: ComponentType<ScreenProps<Name>>;
};
