import { groupMaterials, type Material } from '@lamplight/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FormTextField, PillGroup } from '../../../components';
import type { MaterialForm } from './useMaterialForm';

const MAX_SUGGESTION_COUNT = 12;

interface SuggestionFieldProps extends Pick<MaterialForm, 'form'> {
  name: 'subject' | 'topic';
  /** Their subjects or topics are offered, so that the tree gets no near-duplicates. */
  materials: Material[];
}

export function SuggestionField({ form, name, materials }: SuggestionFieldProps): ReactNode {
  const { t } = useTranslation();
  const value = form.watch(name);
  const groups = useMemo(() => groupMaterials(materials, name), [materials, name]);
  const options = groups
    .filter(group => group.name.toLowerCase().includes(value.trim().toLowerCase()))
    .filter(group => group.name !== value)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(group => ({ value: group.name, label: group.name }));

  return (
    <Column gap="xs">
      <FormTextField control={form.control} name={name} label={t(`material.editor.${name}`)} />
      {options.length > 0 && (
        <PillGroup
          options={options}
          value={null}
          onChange={option =>
            form.setValue(name, option, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </Column>
  );
}
