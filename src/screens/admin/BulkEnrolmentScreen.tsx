import {
  callableContracts,
  type CallableRequest,
  type ContactEnrolmentResult,
} from '@lamplight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { BulkEnrolmentResults, needsAttention } from './BulkEnrolmentResults';

export function BulkEnrolmentScreen({
  navigation,
  route,
}: ScreenProps<'BulkEnrolment'>): ReactNode {
  const { batchId, batchName } = route.params;
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const [results, setResults] = useState<ContactEnrolmentResult[] | null>(null);
  const { control, handleSubmit, formState } = useSchemaForm(
    callableContracts.enrolContacts.requestSchema,
    { batchId, text: '' },
  );
  useDiscardGuard(formState.isDirty && results === null);

  const enrolContacts = useAction(
    async (request: CallableRequest<'enrolContacts'>) =>
      setResults((await callFunction('enrolContacts', request)).results),
    { errorDisplay: 'inline' },
  );
  const header = <ScreenHeader title={t('admin.bulk.title')} subtitle={batchName} />;

  if (results !== null) {
    return (
      <Screen
        header={header}
        footer={
          <>
            {results.some(needsAttention) && (
              <Button
                fill
                variant="secondary"
                label={t('admin.bulk.edit')}
                onPress={() => setResults(null)}
              />
            )}
            <Button
              fill
              label={t('common.done')}
              onPress={() => navigation.popTo('Batch', { batchId })}
            />
          </>
        }
      >
        <BulkEnrolmentResults results={results} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          fill
          label={t('admin.bulk.action')}
          isLoading={enrolContacts.isPending}
          onPress={handleSubmit(enrolContacts.run)}
        />
      }
    >
      <ScrollContent>
        <FormTextField
          control={control}
          name="text"
          label={t('admin.bulk.label')}
          hint={t('admin.bulk.hint')}
          placeholder={'98765 43210\nZoya Khan, +91 91234 56789\nravi@example.com'}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.input}
        />
        <ErrorNotice error={enrolContacts.error} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 220 } });
