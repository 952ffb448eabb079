import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import { useMemo, type PropsWithChildren } from 'react';
import { Provider as StoreProvider, useStore } from 'react-redux';
import { ANIMATION_DURATION_MS } from '../theme/metrics';

function createDeferredStore(
  store: Store,
  navigation: Pick<NavigationProp<ParamListBase>, 'isFocused' | 'addListener'>,
): Store {
  return {
    ...store,
    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = store.subscribe(() => {
        clearTimeout(timer);
        if (navigation.isFocused()) listener();
        else timer = setTimeout(listener, ANIMATION_DURATION_MS);
      });
      const removeFocusListener = navigation.addListener('focus', listener);
      return () => {
        clearTimeout(timer);
        unsubscribe();
        removeFocusListener();
      };
    },
  };
}

/** A hidden tab renders a store update only after the visible screen has shown and animated it. */
export function DeferredStoreProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const navigation = useNavigation();
  const deferredStore = useMemo(() => createDeferredStore(store, navigation), [store, navigation]);
  return <StoreProvider store={deferredStore}>{children}</StoreProvider>;
}
