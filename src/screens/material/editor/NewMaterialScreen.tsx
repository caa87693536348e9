import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { MaterialEditor } from './MaterialEditor';

export function NewMaterialScreen({ route }: ScreenProps<'NewMaterial'>): ReactNode {
  const { courseId, subject = '' } = route.params;
  return (
    <MaterialEditor
      defaultValues={{ courseId, type: 'pdf', title: '', subject, topic: '', text: '' }}
    />
  );
}
