import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Cell } from '../groups/Group';
import { Icon } from '../text/Icon';
import { TOUCH_TARGET } from '../theme/theme';
import { t } from '../words/strings';
import { IconButton } from './buttons';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** Also its placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Before the clear button, such as a count of matches. */
  children?: ReactNode;
}

/** One row of a Group. */
export function SearchField({ label, children, ...props }: SearchFieldProps): ReactNode {
  return (
    <Cell flexDirection="row" alignItems="center" paddingVertical={0} paddingRight={0}>
      <Icon glyph={Search} size={16} />
      <Input
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        style={{ flex: 1, minHeight: TOUCH_TARGET, paddingHorizontal: 8 }}
        {...props}
      />
      {children}
      {props.value !== '' && (
        <IconButton
          label={t('clear')}
          icon={X}
          color="secondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Cell>
  );
}
