import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Card,
  Field,
  ListRow,
  PillGroup,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  SectionHeader,
} from '../../components';
import { useAppScope } from '../../hooks/useAppScope';
import { useProfile } from '../../hooks/useUserScope';
import type { ScreenProps } from '../../navigation/types';
import { THEME_PREFERENCES } from '../../store/settingsStore';
import { MaterialStorageRow } from '../material/MaterialStorageRow';
import { DeletionRow } from './DeletionRow';
import { LanguagePills } from './LanguagePills';
import { SignInAccountRow } from './SignInAccountRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { settingsStore } = useAppScope();
  const selectedTheme = useStore(settingsStore, state => state.themePreference);
  const { role } = useProfile();

  return (
    <Screen header={<ScreenHeader title={t('settings.links.Settings')} />}>
      <ScrollContent>
        <Card>
          <Field label={t('settings.language')}>
            <LanguagePills />
          </Field>
          <Field label={t('settings.theme')}>
            <PillGroup
              layout="wrap"
              options={THEME_PREFERENCES.map(value => ({
                value,
                label: t(`settings.themes.${value}`),
              }))}
              value={selectedTheme}
              onChange={themePreference => settingsStore.setState({ themePreference })}
            />
          </Field>
        </Card>
        <RowGroup>
          <ListRow
            icon={Bell}
            title={t('settings.notifications')}
            subtitle={t('settings.notificationsHint')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          {(role === 'student' || role === 'teacher') && <MaterialStorageRow />}
        </RowGroup>
        <SectionHeader title={t('settings.account')} />
        <RowGroup>
          <SignInAccountRow />
          <SignOutRow />
          <DeletionRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
