import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DiscardSheet } from '../components/sheets/DiscardSheet';
import { useOpenSheet } from '../components/sheets/sheetContexts';

/**
 * Asks before the user leaves a screen with unsaved changes. Returns a function that goes back
 * without asking, for use after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const continueNavigation = () => navigation.dispatch(data.action);
    if (isLeavingAllowedRef.current) continueNavigation();
    else openSheet(<DiscardSheet onDiscard={continueNavigation} />);
  });

  return () => {
    isLeavingAllowedRef.current = true;
    navigation.goBack();
  };
}
