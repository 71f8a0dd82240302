import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Presents its Placeholders to screen readers as one loading indicator. */
export default function PlaceholderGroup({ children, style }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={style}
    >
      {children}
    </View>
  );
}
