import { EXAM_TARGETS, type ProfileForm } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FormTextField, PillGroup } from '../../components';

interface ProfileFieldsProps {
  control: Control<ProfileForm>;
  isStudent: boolean;
}

export function ProfileFields({ control, isStudent }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: examTarget } = useController({ control, name: 'examTarget' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('auth.profile.name')}
        hint={isStudent ? t('auth.profile.nameHint') : undefined}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      {isStudent && (
        <Field label={t('auth.profile.examTarget')}>
          <PillGroup
            layout="wrap"
            options={EXAM_TARGETS.map(value => ({
              value,
              label: t(`common.examTargets.${value}`),
            }))}
            value={examTarget.value}
            onChange={examTarget.onChange}
          />
        </Field>
      )}
    </>
  );
}
