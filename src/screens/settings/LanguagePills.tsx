import { LANGUAGES } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PillGroup } from '../../components';
import { useAppScope } from '../../hooks/useAppScope';

export function LanguagePills(): ReactNode {
  const { t } = useTranslation();
  const { settingsStore } = useAppScope();
  const selectedLanguage = useStore(settingsStore, state => state.language);
  return (
    <PillGroup
      layout="wrap"
      options={LANGUAGES.map(value => ({ value, label: t(`common.languages.${value}`) }))}
      value={selectedLanguage}
      onChange={language => settingsStore.setState({ language })}
    />
  );
}
