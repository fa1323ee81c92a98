import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GradientBackground} from '../GradientBackground';
import {MAX_CONTENT_WIDTH_DP} from './metrics';

/** The background of a screen, with its content clear of the system bars and the keyboard. */
export function ScreenFrame({children}: {children: ReactNode}): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={styles.screen}>
      <GradientBackground />
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={[styles.content, safeArea]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_DP,
  },
});
