import {
  buildSubjectTrends,
  selectWeakSubjects,
  type SubjectTrend,
  type TimelineEntry,
} from '@lamplight/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Target from 'lucide-react-native/icons/target';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Icon,
  IconLabel,
  ListRow,
  RowGroup,
  SectionHeader,
  Sheet,
  Text,
  Touchable,
} from '../../components';
import { getTrend } from '../../components/performance/ProgressBadges';
import { SubjectBar } from '../../components/performance/SubjectBar';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { formatPercentage } from '../../i18n/formatFigures';
import { sizes, spacing } from '../../theme';
import { SubjectChart } from './SubjectChart';

interface SubjectRowProps {
  trend: SubjectTrend;
  isWeak: boolean;
  onPress: () => void;
}

function SubjectRow({ trend, isWeak, onPress }: SubjectRowProps): ReactNode {
  const { t } = useTranslation();
  const change = Math.round(trend.accuracyChange ?? 0);
  const { name, icon } = getTrend(change);
  const summary = `${trend.subject}, ${formatPercentage(trend.accuracy)}`;
  const changeLabel =
    name === 'same' ? null : t(`performance.subjects.${name}`, { points: Math.abs(change) });

  return (
    <Touchable
      accessibilityLabel={changeLabel === null ? summary : `${summary}, ${changeLabel}`}
      onPress={onPress}
      style={styles.row}
    >
      <View aria-hidden style={styles.bar}>
        <SubjectBar
          subject={trend.subject}
          percentage={trend.accuracy}
          isWeak={isWeak}
          accessory={
            change !== 0 && (
              <IconLabel
                icon={icon}
                label={String(Math.abs(change))}
                color={change > 0 ? 'success' : 'error'}
              />
            )
          }
        />
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}

interface SubjectSectionsProps {
  timeline: readonly TimelineEntry[];
  canPractise: boolean;
  onOpenResult: (testId: string) => void;
}

/** The weakest subjects, then every subject's accuracy. Renders nothing without subjects. */
export function SubjectSections({
  timeline,
  canPractise,
  onOpenResult,
}: SubjectSectionsProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const trends = useMemo(() => buildSubjectTrends(timeline), [timeline]);
  // The subject outlasts isVisible, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ subject: '', isVisible: false });
  if (trends.length === 0) {
    return null;
  }

  const weakTrends = selectWeakSubjects(trends);
  const openedTrend = trends.find(trend => trend.subject === sheet.subject);
  const openPractice = ({ subject, practiceTestIds }: SubjectTrend): void =>
    navigate('Practice', { testIds: practiceTestIds, subject });

  return (
    <>
      {weakTrends.length > 0 && (
        <>
          <SectionHeader
            title={t(
              canPractise ? 'performance.subjects.studyNext' : 'performance.subjects.weakest',
            )}
          />
          <RowGroup>
            {weakTrends.map(trend => (
              <ListRow
                key={trend.subject}
                // With the button as well, a long subject name would break at large text sizes.
                icon={canPractise ? undefined : Target}
                tone="error"
                title={trend.subject}
                subtitle={t('performance.subjects.weakDetails', {
                  accuracy: formatPercentage(trend.accuracy),
                  count: trend.wrongCount,
                })}
                action={
                  canPractise && (
                    <Button
                      isCompact
                      label={t('performance.subjects.practise')}
                      accessibilityLabel={t('performance.subjects.practiseSubject', {
                        subject: trend.subject,
                      })}
                      onPress={() => openPractice(trend)}
                    />
                  )
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title={t('performance.subjects.title')} />
      <Card gap="xs">
        {trends.map(trend => (
          <SubjectRow
            key={trend.subject}
            trend={trend}
            isWeak={weakTrends.includes(trend)}
            onPress={() => setSheet({ subject: trend.subject, isVisible: true })}
          />
        ))}
        {timeline.length > 1 && (
          <Text variant="caption" color="textSecondary">
            {t('performance.subjects.changeHint')}
          </Text>
        )}
      </Card>
      {openedTrend && (
        <Sheet
          isVisible={sheet.isVisible}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
          title={openedTrend.subject}
          footer={
            canPractise &&
            openedTrend.wrongCount > 0 && (
              <Button
                fill
                label={t('performance.subjects.practiseMistakes')}
                onPress={() => openPractice(openedTrend)}
              />
            )
          }
        >
          <SubjectChart key={openedTrend.subject} trend={openedTrend} onOpenResult={onOpenResult} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  bar: { flex: 1 },
});
