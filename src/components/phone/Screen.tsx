import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useRefreshControl} from '../../hooks/phone/useRefreshControl';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {IconButton, type IconButtonProps} from './IconButton';
import {ScreenFrame} from './ScreenFrame';

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** The button that leaves the screen. */
  exit?: 'back' | 'close';
  action?: IconButtonProps;
  /** Stays above the keyboard while the content scrolls: the main button and its error. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** A scrolling screen that was opened from another one. */
export function Screen({
  title,
  subtitle,
  exit = 'back',
  action,
  footer,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame>
      <View style={styles.toolbar}>
        <IconButton
          icon={exit === 'back' ? 'arrow-left' : 'close'}
          label={t(`actions.${exit}`)}
          onPress={() => navigation.goBack()}
        />
        {action && <IconButton {...action} />}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}>
        {title ? (
          <View style={styles.titles}>
            <AppText
              accessibilityRole="header"
              size="heading"
              weight="extraBold">
              {title}
            </AppText>
            {subtitle ? (
              <AppText size="small" tone="neutral">
                {subtitle}
              </AppText>
            ) : null}
          </View>
        ) : null}
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ScreenFrame>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      padding: spacing.xs,
    },
    content: {
      flexGrow: 1,
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.xl,
    },
    titles: {gap: spacing.xs},
    footer: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm},
  });
