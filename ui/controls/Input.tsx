import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, usePalette } from '../theme/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  mono?: boolean;
}

/** Takes text exactly as typed: what goes here is addresses, IDs and data, not prose. */
export function Input({ mono, style, ...props }: InputProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      placeholderTextColor={palette.secondary}
      cursorColor={palette.accent}
      {...props}
      style={[
        {
          color: palette.text,
          fontFamily: mono ? FONT_FAMILIES.mono : FONT_FAMILIES.regular,
          fontSize: mono ? 13 : 15,
          minWidth: 0,
          padding: 0,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
    />
  );
}
