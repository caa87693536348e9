import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column, IconButton, Row, Skeleton, StoredImage, Text } from '../../../components';

/** The height of the header, the pager, the marks field with its error, and the footer. */
const RESERVED_HEIGHT = 490;
const MIN_PAGE_HEIGHT = 200;

function usePageHeight(): number {
  return Math.max(useWindowDimensions().height - RESERVED_HEIGHT, MIN_PAGE_HEIGHT);
}

export function PageSkeleton(): ReactNode {
  return <Skeleton height={usePageHeight()} />;
}

export function PageViewer({ pageUrls }: { pageUrls: string[] }): ReactNode {
  const { t } = useTranslation();
  const height = usePageHeight();
  const [index, setIndex] = useState(0);

  return (
    <Column gap="sm">
      <StoredImage
        url={pageUrls[index]}
        accessibilityLabel={t('material.attachments.page', { number: index + 1 })}
        style={{ height }}
      />
      <Row>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('assignments.grading.previousPage')}
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Column gap="none" fill>
          <Text variant="label" align="center" aria-live="polite">
            {t('material.viewer.page', { page: index + 1, pageCount: pageUrls.length })}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('assignments.grading.zoomHint')}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t('assignments.grading.nextPage')}
          isDisabled={index === pageUrls.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </Column>
  );
}
