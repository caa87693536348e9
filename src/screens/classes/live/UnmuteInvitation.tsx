import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconCircle, Row, Sheet, Text } from '../../../components';
import type { RoomConnection } from '../../../services/vendors/liveRoom';
import { useTrackSwitch } from './useTrackSwitch';

interface UnmuteInvitationProps {
  isVisible: boolean;
  teacherName: string;
  connection: RoomConnection;
}

export function UnmuteInvitation(props: UnmuteInvitationProps): ReactNode {
  const { t } = useTranslation();
  const setMicrophoneEnabled = useTrackSwitch(props.connection, 'microphone');
  const decline = () => setMicrophoneEnabled(false);

  return (
    <Sheet
      isVisible={props.isVisible}
      title={t('classes.invitation.title')}
      onClose={decline}
      footer={
        <>
          <Button variant="secondary" label={t('classes.invitation.decline')} onPress={decline} />
          <Button
            fill
            icon={Mic}
            label={t('classes.invitation.accept')}
            onPress={() => setMicrophoneEnabled(true)}
          />
        </>
      }
    >
      <Row gap="md">
        <IconCircle icon={Mic} size={56} />
        <Text variant="bodySmall" fill>
          {t('classes.invitation.message', { name: props.teacherName })}
        </Text>
      </Row>
    </Sheet>
  );
}
