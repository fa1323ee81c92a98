import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';

interface OverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  /** Called by Android's Back button, and by a press on the backdrop. */
  onClose(): void;
  children: ReactNode;
}

/** The dimmed layer under a dialog or a sheet. It is open while it is mounted. */
export function Overlay({
  label,
  position,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.content,
            {justifyContent: position, paddingTop: insets.top},
          ]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    scrim: {flex: 1, backgroundColor: colors.surface.scrim},
    content: {flex: 1, alignItems: 'center'},
  });
