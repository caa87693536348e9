import type { FunctionArea } from '../common/types';
import { enrolContacts } from './enrolContacts';
import { enrolStudent } from './enrolStudents';
import { saveBatch } from './saveBatch';
import { saveCourse } from './saveCourse';
import { setRole } from './setRole';
import { unenrolStudent } from './unenrolStudent';

export const adminArea: FunctionArea = {
  callables: { saveCourse, saveBatch, enrolStudent, enrolContacts, unenrolStudent, setRole },
};
