import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useAppScope } from './useAppScope';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { serverClock } = useAppScope();
  return useMemo(
    () => createFormatters(t, i18n.language, serverClock.getTime),
    [t, i18n.language, serverClock],
  );
}
