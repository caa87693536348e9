import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons. */
  actions?: ReactNode;
}

/** The header of a pushed screen: back button, centred title, actions. */
export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
      />
      <Column gap="none" fill>
        <Text
          variant="heading"
          align="center"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          ellipsizeMode="middle"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  /** A line above the title, such as a greeting. */
  overline?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactNode {
  return (
    <Row style={styles.tabHeader}>
      <Column gap="none" fill>
        {overline ? (
          <Text variant="bodySmall" color="textSecondary">
            {overline}
          </Text>
        ) : null}
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { minWidth: sizes.touchTarget },
  tabHeader: { minHeight: sizes.touchTarget },
});
