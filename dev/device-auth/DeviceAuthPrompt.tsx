import { Button, Text, ThemeProvider, View } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { usePrompt } from './browserDeviceAuth';

/** Drawn outside the app and over its lock, as a system prompt is. */
export function DeviceAuthPrompt(): ReactNode {
  const prompt = usePrompt();
  if (!prompt) return null;
  return (
    <ThemeProvider>
      <View
        position="absolute"
        inset={0}
        justifyContent="flex-end"
        padding="md"
        backgroundColor="scrim"
      >
        <View
          role="dialog"
          aria-modal
          aria-label={prompt.text}
          gap="sm"
          padding="lg"
          borderRadius="sheet"
          backgroundColor="card"
        >
          <Text variant="headline">{prompt.text}</Text>
          <Text variant="caption" paddingBottom="sm">
            A phone asks for biometrics or its passcode here.
          </Text>
          <Button label="Authenticate" onPress={() => prompt.answer('passed')} />
          <Button label="Cancel" look="quiet" onPress={() => prompt.answer('refused')} />
        </View>
      </View>
    </ThemeProvider>
  );
}
