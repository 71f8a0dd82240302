import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

type FittedFontSize = {
  fontSize: number;
  handleLayout: (event: LayoutChangeEvent) => void;
};

const MIN_FONT_SIZE = 12;
const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 48;
// Upper bounds for semibold tabular figures in Roboto and San Francisco.
const CHARACTER_WIDTH_EM = 0.63;
const SEPARATOR_WIDTH_EM = 0.31;

export function estimateWidthEm(text: string): number {
  const characterCount = text.replace(/[., ]/g, '').length;
  return (
    characterCount * CHARACTER_WIDTH_EM +
    (text.length - characterCount) * SEPARATOR_WIDTH_EM
  );
}

/**
 * Returns the largest size, up to `maxFontSize`, at which text of `widthEm`
 * fits the measured container. The size includes the user's font scale.
 * `adjustsFontSizeToFit` is not an option: TextInput does not support it.
 */
export function useFittedFontSize(
  widthEm: number,
  maxFontSize: number,
): FittedFontSize {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [containerWidth, setContainerWidth] = useState(0);
  const scaledFontSize = Math.min(
    maxFontSize * Math.min(fontScale, MAX_FONT_SCALE),
    MAX_SCALED_FONT_SIZE,
  );
  const fittingFontSize = Math.floor((containerWidth || windowWidth) / widthEm);
  return {
    fontSize: Math.max(
      MIN_FONT_SIZE,
      Math.min(scaledFontSize, fittingFontSize),
    ),
    handleLayout: event => setContainerWidth(event.nativeEvent.layout.width),
  };
}
