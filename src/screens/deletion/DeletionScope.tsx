import type { Role } from '@lamplight/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader } from '../../components';
import type { Tone } from '../../theme';

const ITEM_ICONS = {
  account: UserRound,
  results: ClipboardList,
  studentWork: NotebookPen,
  wardLinks: HeartHandshake,
  messages: MessageCircle,
  teacherWork: NotebookPen,
  invoices: ReceiptIndianRupee,
  leaderboards: Trophy,
  wardRecords: GraduationCap,
  teaching: BookOpen,
  instituteRecords: GraduationCap,
};

type ItemName = keyof typeof ITEM_ICONS;

const ITEMS_BY_ROLE: Record<Role, { removed: ItemName[]; kept: ItemName[] }> = {
  student: { removed: ['account', 'results', 'studentWork'], kept: ['invoices', 'leaderboards'] },
  parent: { removed: ['account', 'wardLinks', 'messages'], kept: ['wardRecords'] },
  teacher: { removed: ['account', 'teacherWork', 'messages'], kept: ['teaching'] },
  admin: { removed: ['account'], kept: ['instituteRecords'] },
};

/** What deletion removes and keeps for a user with `role`. */
export function DeletionScope({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();

  function renderItems(names: ItemName[], tone: Tone): ReactNode {
    return (
      <RowGroup>
        {names.map(name => (
          <ListRow
            key={name}
            icon={ITEM_ICONS[name]}
            tone={tone}
            title={t(`deletion.items.${name}.title`)}
            subtitle={t(`deletion.items.${name}.detail`)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <SectionHeader title={t('deletion.removedHeading')} />
      {renderItems(ITEMS_BY_ROLE[role].removed, 'error')}
      <SectionHeader title={t('deletion.keptHeading')} />
      {renderItems(ITEMS_BY_ROLE[role].kept, 'info')}
    </>
  );
}
