import type { Material } from '@lamplight/domain';
import { useEffect } from 'react';
import { getLoadedData, mapLoadState, type LoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useSubscription } from '../../hooks/useSubscription';
import { useProfile, useUserInstance } from '../../hooks/useUserScope';
import { createMaterialCatalog } from '../../store/material/catalog';

/** The live material, or the device's copy until the server answers. Null once it is deleted. */
export function useMaterial(materialId: string): LoadState<Material | null> {
  const { materials } = useServices();
  const { courseIds } = useProfile();
  const catalog = useUserInstance(createMaterialCatalog);
  const liveState = useSubscription(['material', materialId], () =>
    materials.subscribeToMaterial(materialId),
  );
  const liveMaterial = getLoadedData(liveState);

  useEffect(() => {
    if (liveMaterial) {
      catalog.applyChange(liveMaterial);
    }
  }, [catalog, liveMaterial]);

  const storedMaterial = catalog.findMaterial(courseIds, materialId);
  if (liveState.status !== 'content' && storedMaterial) {
    return { status: 'content', data: storedMaterial };
  }
  return mapLoadState(liveState, material => (material?.isDeleted ? null : material));
}
