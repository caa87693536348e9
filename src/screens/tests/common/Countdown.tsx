import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import { useRemainingSeconds } from '../../../hooks/useScheduledServerTime';
import { radii, sizes, spacing, typography, useTheme, type ColorName } from '../../../theme';
import { formatClock } from './formatClock';

const LOW_TIME_SECONDS = 60;
// Poppins has proportional digits. These widths, in ems, fit its widest digit and its colon.
const DIGIT_WIDTH = 0.66;
const COLON_WIDTH = 0.32;

interface CountdownProps {
  endsAt: number;
  variant?: 'pill' | 'inline';
}

/** The only component that re-renders each second. It turns red for the last minute. */
export function Countdown({ endsAt, variant = 'inline' }: CountdownProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const remainingSeconds = useRemainingSeconds(endsAt);
  const clockText = formatClock(remainingSeconds);

  const isPill = variant === 'pill';
  const isLow = remainingSeconds <= LOW_TIME_SECONDS;
  const pillColor: ColorName = isLow ? 'onAlert' : 'onSelected';
  const inlineColor: ColorName = isLow ? 'error' : 'text';
  const color = isPill ? pillColor : inlineColor;
  const textVariant = isPill ? 'subheading' : 'label';
  const { fontSize } = typography[textVariant];

  return (
    <Row
      accessible
      role="timer"
      aria-label={t('tests.timeLeft', { time: clockText })}
      gap="xs"
      style={isPill && [styles.pill, { backgroundColor: isLow ? colors.alert : colors.selected }]}
    >
      <Icon icon={Timer} size={fontSize + 2} color={color} />
      <View style={styles.cells}>
        {[...clockText].map((character, index) => (
          <Text
            key={index}
            variant={textVariant}
            color={color}
            align={index === 0 ? 'right' : 'center'}
            allowFontScaling={false}
            style={{ width: fontSize * (character === ':' ? COLON_WIDTH : DIGIT_WIDTH) }}
          >
            {character}
          </Text>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { height: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.pill },
  cells: { flexDirection: 'row' },
});
