import { MINUTE_MS, toIndiaDate } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components';
import { useServerTime } from '../../hooks/useServerTime';
import { useProfile } from '../../hooks/useUserScope';
import { NotificationBell } from '../notifications/NotificationBell';
import { getFirstName } from './getFirstName';

function getDayPeriod(epochMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = toIndiaDate(epochMs).getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { name } = useProfile();
  const dayPeriod = getDayPeriod(useServerTime(MINUTE_MS));
  return (
    <TabHeader
      overline={t(`home.greetings.${dayPeriod}`)}
      title={getFirstName(name)}
      actions={<NotificationBell />}
    />
  );
}
