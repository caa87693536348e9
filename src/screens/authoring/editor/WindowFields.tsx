import {
  getDraftDuration,
  INDIA_OFFSET_MS,
  HOUR_MS,
  MINUTE_MS,
  type DraftContent,
} from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField, SwitchRow } from '../../../components';
import type { DraftEditor } from '../useDrafts';

interface WindowFieldsProps {
  content: DraftContent;
  editor: DraftEditor;
  currentTime: number;
  error: string | undefined;
}

function getNextHourStart(time: number): number {
  return time - ((time + INDIA_OFFSET_MS) % HOUR_MS) + HOUR_MS;
}

export function WindowFields({
  content,
  editor,
  currentTime,
  error,
}: WindowFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { opensAt, closesAt } = content;
  const windowMs = closesAt - Math.max(opensAt ?? currentTime, currentTime);
  const isWindowShort = windowMs < (getDraftDuration(content) ?? 0) * MINUTE_MS;

  return (
    <>
      <SwitchRow
        title={t('authoring.settings.opensAtOnce')}
        value={opensAt === null}
        onChange={opensAtOnce =>
          editor.setFields({ opensAt: opensAtOnce ? null : getNextHourStart(currentTime) })
        }
      />
      {opensAt !== null && (
        <DateTimeField
          label={t('authoring.settings.opens')}
          value={opensAt}
          minimumValue={currentTime}
          onChange={value => editor.setFields({ opensAt: value })}
        />
      )}
      <DateTimeField
        label={t('authoring.settings.closes')}
        hint={t(isWindowShort ? 'authoring.settings.shortWindow' : 'authoring.settings.closesHint')}
        error={error}
        value={closesAt}
        minimumValue={currentTime}
        onChange={value => editor.setFields({ closesAt: value })}
      />
    </>
  );
}
