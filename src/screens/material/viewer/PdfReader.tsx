import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, ScrollContent, Text, useBottomPadding } from '../../../components';
import { useServices } from '../../../hooks/useAppScope';
import { useUserInstance } from '../../../hooks/useUserScope';
import { createMaterialDownloads } from '../../../store/material/downloads';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** Opens at the page that the user last read. */
export function PdfReader({ materialId, uri }: { materialId: string; uri: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useServices();
  const { pageStore, removeCopy } = useUserInstance(createMaterialDownloads);
  const bottomPadding = useBottomPadding();
  const [initialPage] = useState(() => pageStore.getState()[materialId] ?? 1);
  const [position, setPosition] = useState<{ page: number; pageCount: number }>();
  const [hasFailed, setHasFailed] = useState(false);

  function handlePageChange(page: number, pageCount: number): void {
    setPosition({ page, pageCount });
    pageStore.setState({ [materialId]: page });
  }

  if (hasFailed) {
    return (
      <ScrollContent>
        <EmptyState
          icon={FileX}
          tone="error"
          title={t('material.viewer.unreadableTitle')}
          message={t('material.viewer.unreadableMessage')}
          action={{
            label: t('material.viewer.downloadAgain'),
            icon: RotateCw,
            onPress: () => removeCopy(materialId),
          }}
        />
      </ScrollContent>
    );
  }
  return (
    <View style={styles.pages}>
      <PdfView
        uri={uri}
        initialPage={initialPage}
        style={styles.pages}
        onPageChange={handlePageChange}
        onError={() => setHasFailed(true)}
      />
      {position && (
        <View style={[styles.indicator, { bottom: bottomPadding }]}>
          <Text variant="label" color="onFeature">
            {t('material.viewer.page', position)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pages: { flex: 1, backgroundColor: colors.fill },
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.onFeatureSecondary,
    backgroundColor: colors.feature,
  },
}));
