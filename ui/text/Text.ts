import { styled, Text as BaseText } from '@tamagui/core';

/** Colour it with a palette name (`color="secondary"`); embolden it with `fontFamily="semibold"`. */
export const Text = styled(BaseText, {
  color: 'text',
  fontFamily: 'regular',
  fontSize: 15,
  lineHeight: 1.35,
  // As on a phone. A browser would centre it inside a button, and squeeze it in a row.
  textAlign: 'left',
  flexShrink: 0,
  minWidth: 0,
  variants: {
    variant: {
      largeTitle: { fontFamily: 'bold', fontSize: 32, lineHeight: 1.2, letterSpacing: -0.6 },
      title: { fontFamily: 'bold', fontSize: 27, lineHeight: 1.2, letterSpacing: -0.5 },
      smallTitle: { fontFamily: 'bold', fontSize: 20, lineHeight: 1.4, letterSpacing: -0.3 },
      figure: { fontFamily: 'bold', fontSize: 22, lineHeight: 1.25, fontVariant: ['tabular-nums'] },
      headline: { fontFamily: 'semibold', fontSize: 17, lineHeight: 1.3, letterSpacing: -0.2 },
      value: { fontFamily: 'semibold', fontVariant: ['tabular-nums'] },
      label: { fontFamily: 'semibold', fontSize: 13, color: 'secondary' },
      caption: { fontSize: 13, color: 'secondary' },
      mono: { fontFamily: 'mono', fontSize: 13, lineHeight: 1.45 },
    },
  } as const,
});
