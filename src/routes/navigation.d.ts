import type { RootStackParamList } from './RootStack';

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation()` in pages, which do not import the navigators. */
    interface RootParamList extends RootStackParamList {}
  }
}
