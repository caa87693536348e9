import { profileFormSchema, type ProfileForm } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProfileCard, Screen, ScreenHeader, ScrollContent } from '../../components';
import { useServices } from '../../hooks/useAppScope';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useProfile } from '../../hooks/useUserScope';
import { ProfileFields } from '../auth/ProfileFields';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { users } = useServices();
  const profile = useProfile();
  const { control, handleSubmit, formState } = useSchemaForm(profileFormSchema, {
    name: profile.name,
    examTarget: profile.examTarget,
  });

  const saveProfile = useSaveAction({
    hasUnsavedChanges: formState.isDirty,
    saveValues: (changes: ProfileForm) => users.updateProfile(profile.id, changes),
    successMessage: t('settings.profileSaved'),
  });

  return (
    <Screen
      header={<ScreenHeader title={t('settings.editProfile')} />}
      footer={
        <Button
          fill
          label={t('common.save')}
          isLoading={saveProfile.isPending}
          onPress={handleSubmit(saveProfile.run)}
        />
      }
    >
      <ScrollContent gap="lg">
        <ProfileCard profile={profile} />
        <ProfileFields control={control} isStudent={profile.role === 'student'} />
      </ScrollContent>
    </Screen>
  );
}
