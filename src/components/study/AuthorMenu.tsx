import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { confirmAction } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';
import { IconButton } from '../IconButton';
import { ActionSheet } from '../overlay/Sheet';

interface AuthorMenuProps {
  title: string;
  editLabel?: string;
  deleteMessage: string;
  onEdit?: () => void;
  deleteItem: () => Promise<void>;
}

/** A header's Edit and Delete. Deleting leaves the screen. */
export function AuthorMenu({
  title,
  editLabel,
  deleteMessage,
  onEdit,
  deleteItem,
}: AuthorMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const deleteAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('material.author.deleteTitle', { title }),
      message: deleteMessage,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteItem();
      showToast(t('material.author.deleted'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  });

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        accessibilityLabel={t('common.moreActions')}
        isDisabled={deleteAction.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={[
          ...(onEdit
            ? [{ title: editLabel ?? t('common.edit'), icon: Pencil, onPress: onEdit }]
            : []),
          { title: t('common.delete'), icon: Trash2, tone: 'error', onPress: deleteAction.run },
        ]}
      />
    </>
  );
}
