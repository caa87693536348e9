import { useNavigation } from '@react-navigation/native';
import { showToast } from '../store/toastStore';
import { useAction, type Action } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';

interface SaveActionOptions<Values> {
  hasUnsavedChanges: boolean;
  saveValues: (values: Values) => Promise<unknown>;
  successMessage: string;
}

/** For an editor screen: guards unsaved changes, and on success confirms and goes back. */
export function useSaveAction<Values>({
  hasUnsavedChanges,
  saveValues,
  successMessage,
}: SaveActionOptions<Values>): Action<Values> {
  const navigation = useNavigation();
  const releaseGuard = useDiscardGuard(hasUnsavedChanges);
  return useAction(async values => {
    await saveValues(values);
    showToast(successMessage);
    releaseGuard();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
}
