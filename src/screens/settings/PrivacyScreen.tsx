import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  IconCircle,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../components';
import { DeletionRow } from './DeletionRow';

const TOPICS = [
  { name: 'ads', icon: MegaphoneOff, tone: 'accent' },
  { name: 'contact', icon: Lock, tone: 'success' },
  { name: 'visibility', icon: Eye, tone: 'info' },
  { name: 'storage', icon: Database, tone: 'flagged' },
  { name: 'deletion', icon: Trash2, tone: 'neutral' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.links.Privacy')} />}>
      <ScrollContent>
        <Card gap="xl">
          {TOPICS.map(({ name, icon, tone }) => (
            <Row key={name} gap="md" align="flex-start">
              <IconCircle icon={icon} tone={tone} />
              <Column gap="xs" fill>
                <Text variant="subheading" role="heading">
                  {t(`settings.privacy.${name}.title`)}
                </Text>
                <Text variant="bodySmall" color="textSecondary">
                  {t(`settings.privacy.${name}.body`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Card>
        <DeletionRow />
      </ScrollContent>
    </Screen>
  );
}
