import { drawIcon } from './drawIcon';

/** `relativePath` is relative to mobile/. */
export type IconFile = { relativePath: string; pixelSize: number; svg: string };

const IOS_ASSETS = 'ios/Morocota/Images.xcassets';
const LAUNCH_MARK_DP = 96;
const LAUNCH_MARK = drawIcon('transparent', 1);

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

// An adaptive layer is 108 dp wide, and every mask keeps its central 66 dp.
const ANDROID_ICONS = [
  ['mipmap', 'ic_launcher', 48, drawIcon('transparent', 44 / 48)],
  ['mipmap', 'ic_launcher_foreground', 108, drawIcon('transparent', 56 / 108)],
  ['mipmap', 'ic_launcher_monochrome', 108, drawIcon('silhouette', 48 / 108)],
  ['drawable', 'ic_notification', 24, drawIcon('silhouette', 22 / 24)],
  ['drawable', 'launch_mark', LAUNCH_MARK_DP, LAUNCH_MARK],
] as const;

export const ICON_FILES: IconFile[] = [
  // Xcode derives every other iOS size from this file.
  {
    relativePath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    pixelSize: 1024,
    svg: drawIcon('opaque', 0.76),
  },
  ...[2, 3].map(scale => ({
    relativePath: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    pixelSize: LAUNCH_MARK_DP * scale,
    svg: LAUNCH_MARK,
  })),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    ANDROID_ICONS.map(([resourceType, name, sizeDp, svg]) => ({
      relativePath: `android/app/src/main/res/${resourceType}-${density}/${name}.png`,
      pixelSize: sizeDp * scale,
      svg,
    })),
  ),
];
