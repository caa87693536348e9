import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Screen, ScrollContent, Text } from '../../components';
import { spacing } from '../../theme';

interface AuthFormScreenProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthFormScreen({ title, message, children }: AuthFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      offlineMessage={t('auth.offline')}
      header={
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
      }
    >
      <ScrollContent>
        <Column gap="lg" style={styles.content}>
          <Column gap="xs" style={styles.introduction}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Column>
          {children}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm, paddingTop: spacing.lg },
  introduction: { marginBottom: spacing.lg },
});
