import type { SeriesScope } from '@lamplight/domain';
import { AttendanceScreen } from '../../screens/classes/attendance/AttendanceScreen';
import { BatchAttendanceScreen } from '../../screens/classes/attendance/BatchAttendanceScreen';
import { ClassAttendanceScreen } from '../../screens/classes/attendance/ClassAttendanceScreen';
import { ClassDetailScreen } from '../../screens/classes/detail/ClassDetailScreen';
import { RecordingScreen } from '../../screens/classes/detail/RecordingScreen';
import { LiveClassScreen } from '../../screens/classes/live/LiveClassScreen';
import { EditClassScreen } from '../../screens/classes/schedule/EditClassScreen';
import { RenameClassScreen } from '../../screens/classes/schedule/RenameClassScreen';
import { ScheduleClassScreen } from '../../screens/classes/schedule/ScheduleClassScreen';
import type { ScreenMap } from '../types';

export type ClassRoutes = {
  ClassDetail: { sessionId: string };
  LiveClass: { sessionId: string };
  Recording: { sessionId: string };
  ScheduleClass: undefined;
  EditClass: { sessionId: string; scope: SeriesScope };
  RenameClass: { sessionId: string; title: string };
  /** `studentId` defaults to the signed-in student. */
  Attendance: { studentId?: string; batchId?: string } | undefined;
  BatchAttendance: { batchId?: string } | undefined;
  ClassAttendance: { sessionId: string };
};

export const classScreens: ScreenMap<ClassRoutes> = {
  ClassDetail: ClassDetailScreen,
  LiveClass: LiveClassScreen,
  Recording: RecordingScreen,
  ScheduleClass: ScheduleClassScreen,
  EditClass: EditClassScreen,
  RenameClass: RenameClassScreen,
  Attendance: AttendanceScreen,
  BatchAttendance: BatchAttendanceScreen,
  ClassAttendance: ClassAttendanceScreen,
};
