import {
  formatLinkCode,
  MINUTE_MS,
  type ActiveParentLink,
  type PendingParentLink,
} from '@lamplight/domain';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  StateView,
} from '../../components';
import { useAction, type Action } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerTime } from '../../hooks/useServerTime';
import { useSubscription } from '../../hooks/useSubscription';
import { confirmAction, type Confirmation } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';

function useRevokeLink(
  code: string,
  confirmation: Confirmation,
  doneMessage: string,
): Action<void> {
  const { callFunction } = useServices();
  return useAction(async () => {
    if (await confirmAction({ ...confirmation, isDestructive: true })) {
      await callFunction('revokeParentLink', { code });
      showToast(doneMessage);
    }
  });
}

function LinkedParentRow({ link }: { link: ActiveParentLink }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const unlink = useRevokeLink(
    link.id,
    {
      title: t('parents.links.unlinkTitle', { name: link.parentName }),
      message: t('parents.links.unlinkMessage', { name: link.studentName }),
      confirmLabel: t('parents.links.unlink'),
    },
    t('parents.links.unlinked'),
  );

  return (
    <ListRow
      leading={<Avatar name={link.parentName} />}
      title={link.parentName}
      subtitle={t('parents.links.linkedOn', { date: formatDate(link.linkedAt) })}
      action={
        <IconButton
          icon={Unlink}
          accessibilityLabel={t('parents.links.unlinkLabel', { name: link.parentName })}
          isDisabled={unlink.isPending}
          onPress={unlink.run}
        />
      }
    />
  );
}

function UnusedCodeRow({ link, name }: { link: PendingParentLink; name: string }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { formatDate } = useFormatters();
  const isExpired = useServerTime(MINUTE_MS) >= link.expiresAt;
  const code = formatLinkCode(link.id);
  const date = formatDate(link.expiresAt);

  const share = useAction(
    () => shareSheet.shareText(t('parents.links.shareMessage', { name, code, date })),
    { worksOffline: true },
  );
  const revoke = useRevokeLink(
    link.id,
    {
      title: t('parents.links.revokeTitle', { code }),
      message: t('parents.links.revokeMessage'),
      confirmLabel: t('parents.links.revoke'),
    },
    t('parents.links.revoked'),
  );

  return (
    <ListRow
      icon={KeyRound}
      tone={isExpired ? 'neutral' : 'accent'}
      title={code}
      subtitle={t(isExpired ? 'parents.links.expiredOn' : 'parents.links.validUntil', { date })}
      subtitleColor={isExpired ? 'error' : 'textSecondary'}
      action={
        <Row gap="xs">
          {!isExpired && (
            <IconButton
              icon={Share2}
              accessibilityLabel={t('parents.links.share', { code })}
              onPress={share.run}
            />
          )}
          <IconButton
            icon={Trash}
            accessibilityLabel={t('parents.links.revokeLabel', { code })}
            isDisabled={revoke.isPending}
            onPress={revoke.run}
          />
        </Row>
      }
    />
  );
}

interface ParentLinksSectionProps {
  studentId: string;
  studentName: string;
}

/** A student's linked parents and unused codes, on the admin's Person screen. */
export function ParentLinksSection({ studentId, studentName }: ParentLinksSectionProps): ReactNode {
  const { t } = useTranslation();
  const { callFunction, parentLinks } = useServices();
  const state = useSubscription([studentId], () => parentLinks.subscribeToStudentLinks(studentId));
  const issueCode = useAction(() => callFunction('issueLinkCode', { studentId }));

  return (
    <>
      <SectionHeader title={t('parents.links.title')} />
      <RowGroup>
        <StateView
          isCompact
          state={state}
          empty={{
            icon: HeartHandshake,
            title: t('parents.links.empty'),
            message: t('parents.links.emptyHint'),
          }}
        >
          {links =>
            links.map(link =>
              link.status === 'active' ? (
                <LinkedParentRow key={link.id} link={link} />
              ) : (
                <UnusedCodeRow key={link.id} link={link} name={studentName} />
              ),
            )
          }
        </StateView>
      </RowGroup>
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t('parents.links.issue')}
        isLoading={issueCode.isPending}
        onPress={issueCode.run}
      />
    </>
  );
}
