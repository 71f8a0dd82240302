import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../../theme';

export type ScreenLayoutProps = {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list: it then gets no scroll view or gutters. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom safe area. */
  isAboveTabBar?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
};

export default function ScreenLayout({
  children,
  header,
  footer,
  isScrollable = true,
  isAboveTabBar = false,
  refreshControl,
}: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, which is padded already.
      keyboardVerticalOffset={-paddingBottom}
      style={tw`flex-1 bg-background`}
    >
      <View style={[tw`flex-1`, { paddingTop: insets.top, paddingBottom }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={tw`flex-1`}
            contentContainerStyle={tw`grow gap-3 px-4 pb-4`}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={tw`flex-1`}>{children}</View>
        )}
        {footer && (
          // Scrolls only if large text and the keyboard leave less than its height.
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            scrollsToTop={false}
            style={tw`grow-0`}
            contentContainerStyle={tw`gap-2 px-4 pb-3 pt-2`}
          >
            {footer}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
