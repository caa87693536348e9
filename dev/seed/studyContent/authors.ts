import { TEST_LOGINS, type TestLogin } from '../../testLogins';

export function getTeacher(loginName: string): TestLogin {
  return loginName === 'anita' ? TEST_LOGINS.anita : TEST_LOGINS.meera;
}
