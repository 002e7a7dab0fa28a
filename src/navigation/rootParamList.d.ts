import type { RootStackParamList } from './types';

// Gives `useNavigation()` the root stack's routes without a type argument.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
