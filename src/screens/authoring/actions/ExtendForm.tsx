import { DAY_MS, HOUR_MS, type Test } from '@lamplight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateTimeField, ErrorNotice, PillGroup, Text } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useFormatters } from '../../../hooks/useFormatters';
import { showToast } from '../../../store/toastStore';

const EXTENSIONS = [
  { name: 'hour', durationMs: HOUR_MS },
  { name: 'day', durationMs: DAY_MS },
  { name: 'week', durationMs: 7 * DAY_MS },
] as const;

export function ExtendForm({ test, onDone }: { test: Test; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { formatInlineDateTime } = useFormatters();
  const [initialClosesAt] = useState(test.closesAt);
  const [closesAt, setClosesAt] = useState(initialClosesAt + HOUR_MS);
  const isLater = closesAt > initialClosesAt;

  const extend = useAction(
    async () => {
      await callFunction('extendTest', { testId: test.id, closesAt });
      showToast(t('authoring.closesAt', { time: formatInlineDateTime(closesAt) }));
      onDone();
    },
    { errorDisplay: 'inline' },
  );

  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('authoring.actions.extendNote', { time: formatInlineDateTime(initialClosesAt) })}
      </Text>
      <PillGroup
        layout="wrap"
        options={EXTENSIONS.map(({ name, durationMs }) => ({
          value: initialClosesAt + durationMs,
          label: t(`authoring.actions.extensions.${name}`),
        }))}
        value={closesAt}
        onChange={setClosesAt}
      />
      <DateTimeField
        label={t('authoring.actions.newClosingTime')}
        value={closesAt}
        minimumValue={initialClosesAt}
        error={isLater ? undefined : t('errors.closing_time_not_later')}
        onChange={setClosesAt}
      />
      <ErrorNotice error={extend.error} />
      <Button
        label={t('authoring.actions.extendConfirm')}
        isDisabled={!isLater}
        isLoading={extend.isPending}
        onPress={extend.run}
      />
    </>
  );
}
