import { KeyGridScreen } from '../../screens/authoring/editor/KeyGridScreen';
import { TestEditorScreen } from '../../screens/authoring/editor/TestEditorScreen';
import { TestPreviewScreen } from '../../screens/authoring/editor/TestPreviewScreen';
import { ImportScreen } from '../../screens/authoring/import/ImportScreen';
import { QuestionEditorScreen } from '../../screens/authoring/question/QuestionEditorScreen';
import type { ScreenMap } from '../types';

export type AuthoringRoutes = {
  /** `tab` defaults to the questions, or to the settings of a draft that has none. */
  TestEditor: { draftId: string; tab?: 'settings' | 'questions' };
  QuestionEditor: { draftId: string; questionId: string };
  QuestionImport: { draftId: string };
  KeyGrid: { draftId: string };
  TestPreview: { draftId: string };
};

export const authoringScreens: ScreenMap<AuthoringRoutes> = {
  TestEditor: TestEditorScreen,
  QuestionEditor: QuestionEditorScreen,
  QuestionImport: ImportScreen,
  KeyGrid: KeyGridScreen,
  TestPreview: TestPreviewScreen,
};
