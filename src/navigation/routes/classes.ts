import type { ScreenMap } from '../types';

export type ClassRoutes = {
  ClassDetail: { sessionId: string };
  LiveClass: { sessionId: string };
  Recording: { sessionId: string };
  ScheduleClass: undefined;
  /** `studentId` defaults to the signed-in student. */
  Attendance: { studentId?: string; batchId?: string } | undefined;
  BatchAttendance: { batchId?: string } | undefined;
};

export const classScreens: Partial<ScreenMap<ClassRoutes>> = {};
