import { formatMarks, PALETTE_STATES, type Test } from '@lamplight/domain';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Layers from 'lucide-react-native/icons/layers';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Row, RowGroup, SectionHeader, Text } from '../../../components';
import { PALETTE_APPEARANCES, PaletteLegend } from '../common/Palette';

export function TestRules({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation();
  const { negativeMark, sections, reviewPolicy } = test;
  const hasSections = sections.length > 1;
  const penaltyKey = negativeMark > 0 ? 'penalty' : 'noPenalty';

  return (
    <>
      <SectionHeader title={t('tests.rules.title')} />
      <RowGroup>
        <ListRow
          icon={Timer}
          title={t('tests.rules.timer.title')}
          subtitle={t('tests.rules.timer.message')}
        />
        <ListRow
          icon={CircleMinus}
          tone={negativeMark > 0 ? 'error' : 'success'}
          title={t(`tests.rules.${penaltyKey}.title`, { marks: formatMarks(negativeMark) })}
          subtitle={t(`tests.rules.${penaltyKey}.message`)}
        />
        {hasSections && (
          <ListRow
            icon={Layers}
            tone="flagged"
            title={t('tests.rules.sections.title', { sectionCount: sections.length })}
            subtitle={t('tests.rules.sections.message')}
          />
        )}
        <ListRow
          icon={CloudCheck}
          tone="info"
          title={t('tests.rules.saving.title')}
          subtitle={t('tests.rules.saving.message')}
        />
        <ListRow
          icon={Trophy}
          tone="success"
          title={t('tests.rules.result.title')}
          subtitle={t(`tests.rules.result.${reviewPolicy}`)}
        />
      </RowGroup>
      {hasSections && (
        <>
          <SectionHeader title={t('tests.instructions.sections')} />
          <Card>
            {sections.map(({ title, questionCount, durationMin }, index) => (
              <Row key={index}>
                <Text variant="label" fill>
                  {title}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {t('tests.questionCount', { count: questionCount })} ·{' '}
                  {t('common.time.minutes', { minutes: durationMin })}
                </Text>
              </Row>
            ))}
          </Card>
        </>
      )}
      <SectionHeader title={t('tests.instructions.palette')} />
      <Card>
        <PaletteLegend
          entries={PALETTE_STATES.map(state => ({
            appearance: PALETTE_APPEARANCES[state],
            label: t(`tests.palette.states.${state}`),
          }))}
        />
        <Text variant="caption" color="textSecondary">
          {t('tests.instructions.flaggedScored')}
        </Text>
      </Card>
    </>
  );
}
