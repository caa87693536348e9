import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadState } from '../hooks/loadState';
import { translateError } from '../i18n/translateError';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ListRow } from './ListRow';
import { useSectionRegistration } from './sectionGroupContext';
import { LoadingRegion, RowSkeleton } from './Skeleton';

interface StateViewProps<Data> {
  state: LoadState<Data>;
  /** Defaults to rows. */
  skeleton?: ReactNode;
  /** Shown for null or an empty array. Defaults to "No longer available". */
  empty?: EmptyStateProps;
  /** Shows the other states as one ListRow, for a section of a larger screen. */
  isCompact?: boolean;
  /** Wraps every state except content, for content that brings its own scroll container. */
  wrapPlaceholder?: (placeholder: ReactNode) => ReactNode;
  children: (data: NonNullable<Data>) => ReactNode;
}

function hasContent<Data>(data: Data): data is NonNullable<Data> {
  return Array.isArray(data) ? data.length > 0 : data !== null && data !== undefined;
}

/** An icon leaves a narrow row more width for its text than a label does. */
function CompactAction({
  label,
  icon,
  onPress,
}: NonNullable<EmptyStateProps['action']>): ReactNode {
  return icon ? (
    <IconButton icon={icon} accessibilityLabel={label} onPress={onPress} />
  ) : (
    <Button variant="text" label={label} onPress={onPress} />
  );
}

function Placeholder({ isCompact, ...props }: EmptyStateProps & { isCompact: boolean }): ReactNode {
  if (!isCompact) {
    return <EmptyState {...props} />;
  }
  const { icon, title, message, tone, action } = props;
  return (
    <ListRow
      icon={icon}
      tone={tone ?? 'neutral'}
      title={title}
      subtitle={message}
      action={action && <CompactAction {...action} />}
    />
  );
}

/** Renders the loading, offline, error, empty or content state. */
export function StateView<Data>({
  state,
  skeleton,
  empty,
  isCompact = false,
  wrapPlaceholder = placeholder => placeholder,
  children,
}: StateViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  useSectionRegistration(state);

  if (state.status === 'loading') {
    return wrapPlaceholder(
      <LoadingRegion>{skeleton ?? <RowSkeleton count={isCompact ? 1 : 5} />}</LoadingRegion>,
    );
  }
  if (state.status === 'content' && hasContent(state.data)) {
    return children(state.data);
  }

  function getPlaceholderProps(): EmptyStateProps {
    switch (state.status) {
      case 'offline':
        return {
          icon: WifiOff,
          title: t('common.offline.title'),
          message: t('common.offline.message'),
        };
      case 'error':
        return {
          icon: CircleAlert,
          tone: 'error',
          title: t('common.loadFailed'),
          message: translateError(t, state.error),
          action: { label: t('common.retry'), icon: RotateCw, onPress: state.retry },
        };
      default:
        return (
          empty ?? {
            icon: SearchX,
            title: t('common.notFound.title'),
            message: t('common.notFound.message'),
          }
        );
    }
  }
  return wrapPlaceholder(<Placeholder {...getPlaceholderProps()} isCompact={isCompact} />);
}
