const RING_RADIUS = 41;
const RING_NOTCH_COUNT = 40;
const RING_NOTCH_LENGTH = 2.2;
const RING_NOTCH_PERIOD = (2 * Math.PI * RING_RADIUS) / RING_NOTCH_COUNT;

// SVG attributes in a 100 × 100 view box, shared by BrandMark and the native icons.
export const COIN = { cx: 50, cy: 50, r: 50 };

export const RING = {
  ...COIN,
  r: RING_RADIUS,
  fill: 'none',
  strokeOpacity: 0.45,
  strokeWidth: 2.4,
  strokeDasharray: `${RING_NOTCH_LENGTH} ${RING_NOTCH_PERIOD - RING_NOTCH_LENGTH}`,
};

export const LETTER = {
  d: 'M30 65V39.5L50 58.5L70 33V65',
  fill: 'none',
  strokeWidth: 8,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
