import { profileFormSchema } from '@lamplight/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceRow,
  ErrorNotice,
  Field,
  Notice,
  RowGroup,
  Screen,
  ScrollContent,
  TabHeader,
  TextField,
} from '../../components';
import { useServices } from '../../hooks/useAppScope';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignOut } from '../../hooks/useSignOut';
import { ProfileFields } from './ProfileFields';
import { useProfileSetup, type ProfileSetup } from './useProfileSetup';
import { VerifyEmailScreen } from './VerifyEmailScreen';

const ROLE_OPTIONS = [
  { value: 'student', icon: GraduationCap, tone: 'accent' },
  { value: 'parent', icon: HeartHandshake, tone: 'info' },
] as const;

function RoleChoice({ role, setRole }: Pick<ProfileSetup, 'role' | 'setRole'>): ReactNode {
  const { t } = useTranslation();
  return (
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
  );
}

interface ProfileSetupScreenProps {
  /** While pending, the screen stays open although the profile may already exist. */
  onPendingChange: (isPending: boolean) => void;
}

function ProfileForm({ onPendingChange }: ProfileSetupScreenProps): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { completeSetup, ...setup } = useProfileSetup(onPendingChange);
  const { control, handleSubmit } = useSchemaForm(profileFormSchema, {
    name: '',
    examTarget: 'norcet',
  });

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
        <ErrorNotice error={completeSetup.error} />
        {setup.isProfileCreated ? (
          <Notice tone="success" message={t('auth.profile.createdWithoutLink')} />
        ) : (
          <>
            <RoleChoice role={setup.role} setRole={setup.setRole} />
            <ProfileFields control={control} isStudent={setup.role === 'student'} />
          </>
        )}
        {setup.role === 'parent' && (
          <TextField
            label={t('auth.profile.linkCode')}
            hint={t('auth.profile.linkCodeHint')}
            error={setup.linkCodeError}
            value={setup.linkCode}
            onChangeText={setup.setLinkCode}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

/** An account with an email address verifies it before it gets a profile. */
export function ProfileSetupScreen(props: ProfileSetupScreenProps): ReactNode {
  const { auth } = useServices();
  const [account, setAccount] = useState(auth.getAccount);

  return account?.email && !account.isEmailVerified ? (
    <VerifyEmailScreen email={account.email} onVerified={() => setAccount(auth.getAccount())} />
  ) : (
    <ProfileForm {...props} />
  );
}
