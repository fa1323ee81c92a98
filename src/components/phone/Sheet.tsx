import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {IconButton} from './IconButton';
import {MAX_CONTENT_WIDTH_DP} from './metrics';
import {Overlay} from './Overlay';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Fills the height, for children that scroll by themselves. */
  isTall?: boolean;
  children: ReactNode;
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  isTall = false,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <View
        style={[
          styles.sheet,
          isTall && styles.tallSheet,
          {paddingBottom: insets.bottom},
        ]}>
        <View style={styles.header}>
          <AppText
            accessibilityRole="header"
            size="title"
            weight="bold"
            style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('actions.close')}
            tone="neutral"
            onPress={onClose}
          />
        </View>
        {isTall ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </View>
    </Overlay>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH_DP,
      marginTop: spacing.xl,
      backgroundColor: colors.surface.overlay,
      borderTopLeftRadius: spacing.xl,
      borderTopRightRadius: spacing.xl,
    },
    tallSheet: {flexGrow: 1},
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
      paddingLeft: spacing.lg + spacing.xs,
      paddingRight: spacing.sm,
    },
    title: {flex: 1},
    content: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs},
  });
