import { sumValues } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toneColors } from '../theme';
import { Circle } from './Icon';
import { Text } from './Text';

const AVATAR_TONES = ['accent', 'info', 'flagged', 'success'] as const;
const LARGE_AVATAR_SIZE = 56;

/** The initial of `name`, on a colour that is always the same for that name. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const characters = Array.from(name.trim());
  const hash = sumValues(characters.map(character => character.charCodeAt(0)));
  const { foreground, background } =
    toneColors[AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'accent'];

  return (
    <View aria-hidden>
      <Circle size={size} color={background}>
        <Text
          variant={size >= LARGE_AVATAR_SIZE ? 'title' : 'label'}
          color={foreground}
          maxFontSizeMultiplier={1}
        >
          {characters[0]?.toUpperCase()}
        </Text>
      </Circle>
    </View>
  );
}
