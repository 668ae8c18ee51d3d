export { View } from '@tamagui/core';
export * from './charts';
export { Button, IconButton, TextButton } from './controls/buttons';
export { Field } from './controls/Field';
export { Pill, PillRow } from './controls/Pill';
export { SearchField } from './controls/SearchField';
export { Spinner } from './controls/Spinner';
export { Touchable } from './controls/Touchable';
export { Figures } from './groups/Figures';
export { Cell, Group, GroupSlice, Section, SectionTitle } from './groups/Group';
export { type Action, Footnote, Notice } from './groups/Notice';
export { ActionRow, ChoiceRow, Row, SwitchRow } from './groups/Row';
export { PagedList, type PagedListProps } from './lists/PagedList';
export { usePullToRefresh } from './lists/usePullToRefresh';
export { ConfirmSheet } from './overlays/ConfirmSheet';
export { copyText } from './overlays/copyText';
export { OverlayHost } from './overlays/OverlayHost';
export { Sheet } from './overlays/Sheet';
export { showToast } from './overlays/toast';
export { BackButton, NavBar, NavBarIcons } from './screen/NavBar';
export { Screen, ScreenFooter, ScreenTitle, ScrollBody, useContentPadding } from './screen/Screen';
export { EmptyState, LoadingState } from './screen/states';
export { Tab, TabBar } from './screen/TabBar';
export { useRoom } from './screen/useRoom';
export { Badge, Badged } from './text/Badge';
export { type Glyph, Icon } from './text/Icon';
export { Text } from './text/Text';
export {
  type ColorName,
  FONT_FAMILIES,
  SPACE,
  type Tone,
  TOUCH_TARGET,
  usePalette,
} from './theme/theme';
export { ThemeProvider } from './theme/ThemeProvider';
export { defineStrings } from './words/defineStrings';
export * from './words/format';
export { useNow } from './words/useNow';
