import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, StoredImage, Text } from '../../../components';
import type { Attachment } from '../../../store/outbox';

export function PageGrid({ pages }: { pages: Attachment[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap align="flex-start">
      {pages.map(({ file, url }, index) => {
        const name = t('material.attachments.page', { number: index + 1 });
        return (
          <Column key={file?.path ?? url} gap="xs" style={styles.cell}>
            <StoredImage
              url={file ? null : url}
              localPath={file?.path}
              accessibilityLabel={name}
              style={styles.page}
            />
            <Text variant="caption" color="textSecondary" align="center">
              {name}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '30%', flexGrow: 1, maxWidth: '32%' },
  page: { aspectRatio: 3 / 4 },
});
