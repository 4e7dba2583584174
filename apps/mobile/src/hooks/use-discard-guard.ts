import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from '../ui/feedback/confirmation';
import { useAppNavigation } from './use-navigation';

/** Asks before Back discards unsaved input. Returns a function that leaves without asking, for use after saving. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const onConfirm = (): void => navigation.dispatch(data.action);
    if (isSavedRef.current) onConfirm();
    else requestConfirmation({ title: 'Discard your changes?', message: 'What you typed is not saved.', onConfirm });
  });
  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
