import type {ReactElement, ReactNode} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';

interface TvModalProps {
  /** Called by the remote's Back key. */
  onRequestClose(): void;
  children: ReactNode;
}

/** A Modal is its own window on Android, which traps the focus and leaves the opener's focus in place. */
export function TvModal({
  onRequestClose,
  children,
}: TvModalProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Modal transparent statusBarTranslucent onRequestClose={onRequestClose}>
      <View style={styles.scrim}>{children}</View>
    </Modal>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surface.scrim,
    },
  });
