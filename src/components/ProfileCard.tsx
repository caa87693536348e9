import type { UserProfile } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ProfileCardProps {
  profile: UserProfile;
  /** A control beside the name. */
  action?: ReactNode;
}

export function ProfileCard({ profile, action }: ProfileCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, role, examTarget } = profile;
  const roleName = t(`common.roles.${role}`);

  return (
    <Card variant="feature">
      <Row gap="lg">
        <Avatar name={name} size={60} />
        <Column gap="none" fill>
          <Text variant="heading" color="onFeature" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="bodySmall" color="onFeatureSecondary">
            {role === 'student' && examTarget
              ? `${roleName} · ${t(`common.examTargets.${examTarget}`)}`
              : roleName}
          </Text>
        </Column>
        {action}
      </Row>
    </Card>
  );
}
