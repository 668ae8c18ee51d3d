import { View } from '@tamagui/core';
import { type ReactNode, useState } from 'react';
import { Cell } from '../groups/Group';
import { Text } from '../text/Text';
import { Input, type InputProps } from './Input';

interface FieldProps extends InputProps {
  label: string;
  error?: string;
  /** At the trailing edge, such as a reveal button. */
  accessory?: ReactNode;
  /** Under the input, such as a hint or an offer. */
  children?: ReactNode;
}

/** The input reaches up behind its label, so that a tap on either one focuses it. */
const UNDER_LABEL = { marginTop: -20, paddingTop: 20, minHeight: 46 };

/** A labelled input, as one row of a Group. */
export function Field({
  label,
  error,
  accessory,
  children,
  style,
  onBlur,
  ...props
}: FieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Cell paddingTop={10} paddingBottom={6}>
      <View flexDirection="row" alignItems="center">
        <View flex={1}>
          <Text variant="caption" color={focused ? 'accent' : 'secondary'} aria-hidden>
            {label}
          </Text>
          <Input
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error}
            {...props}
            style={[UNDER_LABEL, style]}
            onFocus={() => setFocused(true)}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
          />
        </View>
        {accessory && <View marginRight={-10}>{accessory}</View>}
      </View>
      {error ? (
        <Text variant="caption" color="down" role="alert" paddingBottom="xs">
          {error}
        </Text>
      ) : null}
      {children}
    </Cell>
  );
}
