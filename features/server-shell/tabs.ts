import Activity from 'lucide-react-native/icons/activity';
import Database from 'lucide-react-native/icons/database';
import Folder from 'lucide-react-native/icons/folder';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';

export const TABS = [
  { name: 'health', icon: Activity },
  { name: 'functions', icon: Zap },
  { name: 'databases', icon: Database },
  { name: 'storage', icon: Folder },
  { name: 'users', icon: Users },
] as const;

export type TabName = (typeof TABS)[number]['name'];
