import type { StackParamList } from './routes';

// Types `useNavigation()` everywhere. The merge needs an interface, which needs a member.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {
      Tabs: StackParamList['Tabs'];
    }
  }
}
