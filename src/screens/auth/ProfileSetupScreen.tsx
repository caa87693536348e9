import { profileFormSchema, type ProfileForm } from '@lamplight/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceRow,
  ErrorNotice,
  Field,
  RowGroup,
  Screen,
  ScrollContent,
  TabHeader,
} from '../../components';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignOut } from '../../hooks/useSignOut';
import { useUserScope } from '../../hooks/useUserScope';
import { ProfileFields } from './ProfileFields';

const ROLE_OPTIONS = [
  { value: 'student', icon: GraduationCap, tone: 'accent' },
  { value: 'parent', icon: HeartHandshake, tone: 'info' },
] as const;

interface ProfileSetupScreenProps {
  /** While pending, the screen stays open although the profile may already exist. */
  onPendingChange: (isPending: boolean) => void;
}

export function ProfileSetupScreen({ onPendingChange }: ProfileSetupScreenProps): ReactNode {
  const { t } = useTranslation();
  const { services, settingsStore } = useUserScope();
  const signOut = useSignOut();
  const [role, setRole] = useState<'student' | 'parent'>('student');
  const { control, handleSubmit } = useSchemaForm(profileFormSchema, {
    name: '',
    examTarget: 'norcet',
  });

  const completeSetup = useAction(
    async (profile: ProfileForm) => {
      onPendingChange(true);
      await services.callFunction('createProfile', {
        ...profile,
        role,
        language: settingsStore.getState().language,
      });
      onPendingChange(false);
    },
    { errorDisplay: 'inline' },
  );

  return (
    <Screen
      offlineMessage={t('auth.offline')}
      header={
        <TabHeader
          overline={t('auth.profile.welcome')}
          title={t('auth.profile.title')}
          actions={<Button variant="text" label={t('auth.signOut.action')} onPress={signOut.run} />}
        />
      }
      footer={
        <Button
          fill
          label={t('common.continue')}
          isLoading={completeSetup.isPending}
          onPress={handleSubmit(completeSetup.run)}
        />
      }
    >
      <ScrollContent gap="lg">
        <Field label={t('auth.profile.role')} hint={t('auth.profile.staffHint')}>
          <RowGroup>
            {ROLE_OPTIONS.map(({ value, ...iconProps }) => (
              <ChoiceRow
                key={value}
                {...iconProps}
                title={t(`common.roles.${value}`)}
                subtitle={t(`auth.profile.roleDescriptions.${value}`)}
                isSelected={role === value}
                onPress={() => setRole(value)}
              />
            ))}
          </RowGroup>
        </Field>
        <ProfileFields control={control} isStudent={role === 'student'} />
        <ErrorNotice error={completeSetup.error} />
      </ScrollContent>
    </Screen>
  );
}
