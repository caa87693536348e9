import { ROLES, type Role, type UserProfile } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { confirmAction } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';

export function RoleField({ person }: { person: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();

  const changeRole = useAction(async (role: Role) => {
    const values = { name: person.name, role: t(`common.roles.${role}`) };
    const isConfirmed = await confirmAction({
      title: t('admin.person.changeRoleTitle', values),
      message: t(
        person.role === 'teacher'
          ? 'admin.person.changeTeacherRoleMessage'
          : 'admin.person.changeRoleMessage',
      ),
      confirmLabel: t('admin.person.changeRole'),
    });
    if (isConfirmed) {
      await callFunction('setRole', { userId: person.id, role });
      showToast(t('admin.person.roleChanged', values));
    }
  });

  return (
    <SelectField
      label={t('admin.person.role')}
      options={ROLES.map(value => ({
        value,
        label: t(`common.roles.${value}`),
        description: t(`admin.person.roleDescriptions.${value}`),
      }))}
      value={person.role}
      onChange={role => role !== person.role && changeRole.run(role)}
    />
  );
}
