import { materialDetailsSchema } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSkeleton } from '../../../components';
import { LoadedScreen } from '../../../components/screen/LoadedScreen';
import { combineLoadStates, getLoadedData, mapLoadState } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useFetch } from '../../../hooks/useFetch';
import type { ScreenProps } from '../../../navigation/types';
import { useMaterial } from '../useMaterial';
import { MaterialEditor } from './MaterialEditor';

/** The title, the subject, the topic and the text. */
const FIELD_HEIGHTS = [52, 52, 52, 160];

export function EditMaterialScreen({ route }: ScreenProps<'EditMaterial'>): ReactNode {
  const { materialId } = route.params;
  const { t } = useTranslation();
  const { materials } = useServices();
  const materialState = useMaterial(materialId);
  const { type, contentId } = getLoadedData(materialState) ?? {};

  // Read from the server: saving an outdated copy of a note would undo later edits.
  const textState = useFetch(['materialNote', materialId, contentId], async () =>
    type === 'note' ? ((await materials.fetchNote(materialId))?.text ?? '') : '',
  );
  const state = mapLoadState(
    combineLoadStates({ material: materialState, text: textState }),
    ({ material, text }) => material && { material, text },
  );

  return (
    <LoadedScreen
      title={t('material.editor.title')}
      state={state}
      skeleton={<FormSkeleton fieldHeights={FIELD_HEIGHTS} />}
    >
      {({ material, text }) => (
        <MaterialEditor
          defaultValues={{ ...materialDetailsSchema.parse(material), text }}
          editedMaterial={material}
        />
      )}
    </LoadedScreen>
  );
}
