import { linkCodeFormSchema } from '@lamplight/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ErrorNotice,
  FormTextField,
  IconCircle,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../store/toastStore';

const ILLUSTRATION_SIZE = 72;

export function AddWardScreen({ navigation }: ScreenProps<'AddWard'>): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { control, handleSubmit } = useSchemaForm(linkCodeFormSchema, { code: '' });

  const addWard = useAction(
    async (request: { code: string }) => {
      const { studentName } = await callFunction('redeemLinkCode', request);
      showToast(t('parents.addWard.added', { name: studentName }));
      navigation.popTo('Tabs', { screen: 'Home' });
    },
    { errorDisplay: 'inline' },
  );
  const submitForm = handleSubmit(addWard.run);

  return (
    <Screen
      header={<ScreenHeader title={t('parents.addWard.title')} />}
      footer={
        <Button
          fill
          label={t('parents.addWard.action')}
          isLoading={addWard.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent gap="lg">
        <Column gap="sm" align="center">
          <IconCircle icon={KeyRound} tone="primary" size={ILLUSTRATION_SIZE} />
          <Text variant="title" align="center" role="heading">
            {t('parents.addWard.heading')}
          </Text>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('parents.addWard.message')}
          </Text>
        </Column>
        <FormTextField
          control={control}
          name="code"
          label={t('parents.addWard.code')}
          hint={t('parents.addWard.codeHint')}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorNotice error={addWard.error} />
      </ScrollContent>
    </Screen>
  );
}
