import type { ReactNode } from 'react';
import { UnsentCard } from '../../components/attachments/UnsentItem';
import type { OutboxItem } from '../../store/outbox';
import type { MaterialPayload } from '../../store/outbox/studySenders';

export function UnsentMaterials({ items }: { items: OutboxItem<MaterialPayload>[] }): ReactNode {
  return items.map(item => (
    <UnsentCard
      key={item.id}
      item={item}
      title={item.payload.title}
      subtitle={`${item.payload.subject} · ${item.payload.topic}`}
    />
  ));
}
