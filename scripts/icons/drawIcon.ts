import {
  COIN,
  LETTER,
  RING,
} from '../../mobile/src/components/common/brandMarkGeometry';

/** `silhouette` is white with the ring and the letter cut out, for icons that the system tints. */
export type IconStyle = 'opaque' | 'transparent' | 'silhouette';

// The theme module imports React Native, which does not load in Node.
const ACCENT_COLOR = '#D6A832';
const BACKGROUND_COLOR = '#050505';

/** Returns a square SVG in which the coin spans the fraction `coinScale` of the width. */
export function drawIcon(style: IconStyle, coinScale: number): string {
  const size = 100 / coinScale;
  const origin = (100 - size) / 2;
  const content =
    style === 'silhouette'
      ? `<mask id="coin">${drawCoin('white', 'black')}</mask>` +
        drawElement('circle', { ...COIN, fill: 'white', mask: 'url(#coin)' })
      : drawCoin(ACCENT_COLOR, BACKGROUND_COLOR);
  const background = style === 'opaque' ? BACKGROUND_COLOR : 'none';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${size} ${size}" style="background: ${background}">${content}</svg>`;
}

function drawCoin(faceColor: string, strokeColor: string): string {
  return (
    drawElement('circle', { ...COIN, fill: faceColor }) +
    drawElement('circle', { ...RING, stroke: strokeColor }) +
    drawElement('path', { ...LETTER, stroke: strokeColor })
  );
}

function drawElement(
  tagName: string,
  attributes: Record<string, string | number>,
): string {
  const attributeList = Object.entries(attributes).map(
    ([name, value]) =>
      `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
  return `<${tagName} ${attributeList.join(' ')} />`;
}
