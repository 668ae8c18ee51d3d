import { useWindowDimensions } from 'react-native';

const NARROW = 360;
const CRAMPED = 300;
const SHORT = 700;

interface Room {
  /** A small phone: trimmings give way to words. */
  narrow: boolean;
  /** Large text: what stood beside a name goes under it. */
  cramped: boolean;
  short: boolean;
}

/** How much room the screen has for text of the size that the user chose. */
export function useRoom(): Room {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    narrow: width / fontScale < NARROW,
    cramped: width / fontScale < CRAMPED,
    short: height / fontScale < SHORT,
  };
}
