import { materialDetailsSchema } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedScreen } from '../../../components/screen/LoadedScreen';
import { combineLoadStates, getLoadedData, mapLoadState } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useFetch } from '../../../hooks/useFetch';
import type { ScreenProps } from '../../../navigation/types';
import { useMaterial } from '../useMaterial';
import { MaterialEditor } from './MaterialEditor';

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
    <LoadedScreen title={t('material.editor.title')} state={state}>
      {({ material, text }) => (
        <MaterialEditor
          defaultValues={{ ...materialDetailsSchema.parse(material), text }}
          editedMaterial={material}
        />
      )}
    </LoadedScreen>
  );
}
