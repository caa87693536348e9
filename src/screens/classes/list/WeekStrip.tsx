import { DAY_MS, getIndiaDayStart } from '@lamplight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Circle, Text, Touchable } from '../../../components';
import { getLoadedData } from '../../../hooks/loadState';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSessions } from '../../../hooks/useSessions';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 8;
const WEEK_MS = DAYS_PER_WEEK * DAY_MS;
const MAX_WEEK_SESSION_COUNT = 100;

interface DayButtonProps {
  dayStart: number;
  isSelected: boolean;
  hasClass: boolean;
  width: number;
  onPress: () => void;
}

function DayButton({ dayStart, isSelected, hasClass, width, onPress }: DayButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPattern } = useFormatters();
  const dateText = formatPattern(dayStart, 'EEEE, d MMMM');
  const dotColor = isSelected ? 'selectedIcon' : 'accent';
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={hasClass ? t('classes.upcoming.dayWithClass', { dateText }) : dateText}
      onPress={onPress}
      style={[styles.day, { width }, isSelected && styles.selectedDay]}
    >
      <Text variant="caption" color={isSelected ? 'onSelected' : 'text'} {...textProps}>
        {formatPattern(dayStart, 'EEE')}
      </Text>
      <Text variant="subheading" color={isSelected ? 'onSelected' : 'text'} {...textProps}>
        {formatPattern(dayStart, 'd')}
      </Text>
      <Circle size={6} color={hasClass ? dotColor : 'transparent'} />
    </Touchable>
  );
}

interface WeekStripProps {
  todayStart: number;
  selectedDayStart: number;
  onSelect: (dayStart: number) => void;
}

/** Pages through the coming weeks. Only the visible week is read, to mark its days with classes. */
export function WeekStrip({ todayStart, selectedDayStart, onSelect }: WeekStripProps): ReactNode {
  const styles = useStyles();
  const screenWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  // On a narrow phone the strip extends into the gutter, so that each day stays a full touch target.
  const dayWidth = Math.max((screenWidth - 2 * spacing.lg) / DAYS_PER_WEEK, sizes.touchTarget);
  const [weekIndex, setWeekIndex] = useState(0);
  const fromTime = todayStart + weekIndex * WEEK_MS;
  const { state } = useSessions(
    { status: 'scheduled', fromTime, untilTime: fromTime + WEEK_MS },
    MAX_WEEK_SESSION_COUNT,
  );
  const classDays = new Set(getLoadedData(state)?.map(({ startAt }) => getIndiaDayStart(startAt)));
  const dayStarts = Array.from(
    { length: WEEK_COUNT * DAYS_PER_WEEK },
    (_, dayIndex) => todayStart + dayIndex * DAY_MS,
  );

  return (
    <View style={[styles.strip, { width: dayWidth * DAYS_PER_WEEK }]}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          setWeekIndex(Math.max(Math.round(contentOffset.x / layoutMeasurement.width), 0))
        }
      >
        {dayStarts.map(dayStart => (
          <DayButton
            key={dayStart}
            dayStart={dayStart}
            isSelected={dayStart === selectedDayStart}
            hasClass={classDays.has(dayStart)}
            width={dayWidth}
            onPress={() => onSelect(dayStart)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { alignSelf: 'center', marginBottom: spacing.sm },
  day: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.control },
  selectedDay: { backgroundColor: colors.selected },
}));
