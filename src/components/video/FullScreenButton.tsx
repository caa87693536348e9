import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';

interface FullScreenButtonProps {
  isFullScreen: boolean;
  shape?: 'circle' | 'plain';
  onPress: () => void;
}

export function FullScreenButton({ isFullScreen, ...props }: FullScreenButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      {...props}
      icon={isFullScreen ? Minimize : Maximize}
      accessibilityLabel={t(`classes.player.${isFullScreen ? 'exitFullScreen' : 'fullScreen'}`)}
    />
  );
}
