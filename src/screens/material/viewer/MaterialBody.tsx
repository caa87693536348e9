import type { Material } from '@lamplight/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CardSkeleton,
  EmptyState,
  Notice,
  ScrollContent,
  StateView,
  wrapInScrollContent,
} from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useIsOnline, useServices } from '../../../hooks/useAppScope';
import { spacing } from '../../../theme';
import { DownloadCard } from './DownloadCard';
import { NoteView } from './NoteView';
import { PdfReader } from './PdfReader';
import { useDownloadState, useMaterialContent } from '../useMaterialContent';
import { VideoLesson } from './VideoLesson';

/** The download's progress, then the viewer for the material's type. */
export function MaterialBody({ material }: { material: Material }): ReactNode {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const isOnline = useIsOnline();
  const state = useMaterialContent(material);
  const { download } = useDownloadState(material);
  const [streamUri, setStreamUri] = useState<string>();
  const streamAction = useAction(async (url: string) => setStreamUri(await mediaStore.getUrl(url)));
  const { id, type, title, url } = material;

  // Once the saved copy has taken over, a reconnect must not return to the stream.
  if (streamUri !== undefined && !isOnline) {
    setStreamUri(undefined);
  }
  // The stream continues after the download ends, because a change of source interrupts playback.
  if (streamUri !== undefined) {
    return <VideoLesson material={material} uri={streamUri} />;
  }
  if (state.status === 'loading' && download?.status === 'active' && url !== null) {
    const onStream = type === 'video' ? () => streamAction.run(url) : undefined;
    return wrapInScrollContent(<DownloadCard material={material} onStream={onStream} />);
  }
  if (state.status === 'offline') {
    return (
      <ScrollContent>
        <EmptyState
          icon={CloudOff}
          title={t('material.viewer.notSavedTitle')}
          message={t('material.viewer.notSavedMessage')}
        />
      </ScrollContent>
    );
  }
  return (
    <StateView state={state} skeleton={<CardSkeleton />} wrapPlaceholder={wrapInScrollContent}>
      {({ source, isOutdated }) => (
        <>
          {isOutdated && (
            <View style={styles.notice}>
              <Notice message={t('material.viewer.outdated')} />
            </View>
          )}
          {type === 'pdf' && <PdfReader key={source} materialId={id} uri={source} />}
          {type === 'video' && <VideoLesson material={material} uri={source} />}
          {type === 'note' && <NoteView title={title} text={source} />}
        </>
      )}
    </StateView>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
