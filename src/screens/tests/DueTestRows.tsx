import type { Test } from '@lamplight/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, StateView } from '../../components';
import { mapLoadState } from '../../hooks/loadState';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import {
  createInProgressItem,
  selectDueItems,
  type DueItem,
  type InProgressItem,
} from './list/testItems';
import { useAttemptProgress } from './list/useAttemptProgress';
import { useLocalAttempts, useTestItems } from './list/useTestItems';

const MAX_ROW_COUNT = 3;

function InProgressRow({ item }: { item: InProgressItem }): ReactNode {
  const { t } = useTranslation();
  const { title, questionCount } = item;
  const { phase, answeredCount, openAttempt } = useAttemptProgress(item);
  const actionLabel = t(phase === 'active' ? 'tests.list.resume' : 'tests.list.view');
  return (
    <ListRow
      icon={Timer}
      title={title}
      subtitle={
        phase === 'active'
          ? t('tests.answeredCount', { answeredCount, questionCount })
          : t(`tests.list.phases.${phase}`)
      }
      action={
        <Button
          isCompact
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${title}`}
          onPress={openAttempt}
        />
      }
    />
  );
}

function UnstartedRow({ test, isOpen }: { test: Test; isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useFormatters();
  const { navigate } = useMainNavigation();
  const openInstructions = (): void => navigate('TestInstructions', { testId: test.id });

  if (!isOpen) {
    return (
      <ListRow
        icon={CalendarClock}
        tone="info"
        title={test.title}
        subtitle={t('tests.list.opens', { time: formatInlineDateTime(test.opensAt) })}
        onPress={openInstructions}
      />
    );
  }
  return (
    <ListRow
      icon={ClipboardList}
      title={test.title}
      subtitle={t('tests.list.closes', { time: formatInlineDateTime(test.closesAt) })}
      action={
        <Button
          variant="strong"
          isCompact
          label={t('tests.list.start')}
          accessibilityLabel={`${t('tests.list.start')}: ${test.title}`}
          onPress={openInstructions}
        />
      }
    />
  );
}

function renderRow(item: DueItem): ReactNode {
  return item.kind === 'inProgress' ? (
    <InProgressRow key={item.id} item={item} />
  ) : (
    <UnstartedRow key={item.id} test={item.test} isOpen={item.kind === 'open'} />
  );
}

/** This device's attempts in progress. Reads nothing from the server. */
export function LocalAttemptRows(): ReactNode {
  return useLocalAttempts().map(createInProgressItem).map(renderRow);
}

export function DueTestRows(): ReactNode {
  const { t } = useTranslation();
  const { state, localItems } = useTestItems();
  const dueState = mapLoadState(state, items => selectDueItems(items).slice(0, MAX_ROW_COUNT));

  if (state.status !== 'content' && localItems.length > 0) {
    return localItems.map(renderRow);
  }
  return (
    <StateView
      state={dueState}
      isCompact
      empty={{
        icon: ClipboardList,
        title: t('tests.list.noneDue.title'),
        message: t('tests.list.noneDue.message'),
      }}
    >
      {items => items.map(renderRow)}
    </StateView>
  );
}
