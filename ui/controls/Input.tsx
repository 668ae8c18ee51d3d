import { type ComponentType, createContext, type ReactNode, type Ref, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, usePalette } from '../theme/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  mono?: boolean;
}

/** A sheet supplies its own input, which lifts it clear of the keyboard. */
export const BareInputContext = createContext<ComponentType<InputProps>>(TextInput);

/** Takes text exactly as typed: what goes here is addresses, IDs and data, not prose. */
export function Input({ mono, style, ...props }: InputProps): ReactNode {
  const palette = usePalette();
  const inputs = { Bare: useContext(BareInputContext) };
  return (
    <inputs.Bare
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
          fontVariant: ['no-contextual'],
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
