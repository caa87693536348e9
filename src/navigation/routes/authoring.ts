import type { ScreenMap } from '../types';

export type AuthoringRoutes = { TestEditor: { draftId: string } };

export const authoringScreens: Partial<ScreenMap<AuthoringRoutes>> = {};
