import type { Role } from '@lamplight/domain';

export interface TestLogin {
  id: string;
  role: Role;
  name: string;
  email: string;
  phone?: string;
}

export const TEST_PASSWORD = 'lamplight';

export const TEST_LOGINS = {
  asha: {
    id: 'student-asha',
    role: 'student',
    name: 'Asha Verma',
    email: 'asha@lamplight.test',
    phone: '+919876543210',
  },
  rohan: {
    id: 'student-rohan',
    role: 'student',
    name: 'Rohan Verma',
    email: 'rohan@lamplight.test',
  },
  zoya: { id: 'student-zoya', role: 'student', name: 'Zoya Khan', email: 'zoya@lamplight.test' },
  sunita: {
    id: 'parent-sunita',
    role: 'parent',
    name: 'Sunita Verma',
    email: 'sunita@lamplight.test',
  },
  meera: {
    id: 'teacher-meera',
    role: 'teacher',
    name: 'Meera Nair',
    email: 'meera@lamplight.test',
  },
  anita: { id: 'teacher-anita', role: 'teacher', name: 'Anita Rao', email: 'anita@lamplight.test' },
  kavita: {
    id: 'admin-kavita',
    role: 'admin',
    name: 'Kavita Iyer',
    email: 'kavita@lamplight.test',
  },
} as const satisfies Record<string, TestLogin>;
