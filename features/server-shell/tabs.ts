import Activity from 'lucide-react-native/icons/activity';
import Database from 'lucide-react-native/icons/database';
import Folder from 'lucide-react-native/icons/folder';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';

export const TABS_ROUTE = '(tabs)';

/** `inner` screens keep the tab bar. The others have buttons of their own at the foot. */
export const TABS = [
  { name: 'health', icon: Activity, inner: ['queues', 'queue', 'waiting-runs'] },
  { name: 'functions', icon: Zap, inner: ['failed-runs'] },
  { name: 'databases', icon: Database, inner: ['collections', 'documents'] },
  { name: 'storage', icon: Folder, inner: ['files'] },
  { name: 'users', icon: Users, inner: [] },
] as const;

export type TabName = (typeof TABS)[number]['name'];

export function tabHolding(screen: string | undefined): TabName | undefined {
  return TABS.find(({ name, inner }) => [name, ...inner].some((held) => held === screen))?.name;
}
