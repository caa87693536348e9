import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';

export function AddMaterialButton(params: { courseId: string; subject?: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  return (
    useProfile().role === 'teacher' && (
      <IconButton
        icon={Plus}
        tone="primary"
        accessibilityLabel={t('material.add')}
        onPress={() => navigate('NewMaterial', params)}
      />
    )
  );
}
