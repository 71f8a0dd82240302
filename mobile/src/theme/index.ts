import { create } from 'twrnc';

export const colors = {
  background: '#050505',
  surface: '#14161B',
  raised: '#191B22',
  line: '#2A2D33',
  field: '#666D78',
  primary: '#F4F7F8',
  secondary: '#A3B0B5',
  tertiary: '#849196',
  accent: '#D6A832',
  increase: '#19C37D',
  decrease: '#F56B6B',
  warning: '#F3B34A',
  'accent-tint': 'rgba(214, 168, 50, 0.16)',
  'accent-line': 'rgba(214, 168, 50, 0.32)',
  'increase-tint': 'rgba(25, 195, 125, 0.14)',
  'decrease-tint': 'rgba(245, 107, 107, 0.14)',
  'warning-tint': 'rgba(243, 179, 74, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.64)',
} as const;

export type ColorName = keyof typeof colors;

export const MOTION_DURATION_MS = 200;

export const tw = create({
  theme: {
    colors,
    fontSize: {
      display: ['28px', '36px'],
      title: ['22px', '28px'],
      subtitle: ['18px', '24px'],
      heading: ['16px', '22px'],
      body: ['14px', '20px'],
      caption: ['12px', '17px'],
    },
  },
});
