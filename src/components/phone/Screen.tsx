import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useRefreshControl} from '../../hooks/phone/useRefreshControl';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {IconButton, type IconButtonProps} from './IconButton';
import {ScreenFrame} from './ScreenFrame';

/** A longer title is set smaller, so that it leaves room for the content. */
const MAX_LARGE_TITLE_LENGTH = 26;
const TITLE_SCROLL_OFFSET_DP = 36;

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
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScreenFrame>
      <View style={[styles.toolbar, isScrolled && styles.scrolledToolbar]}>
        <IconButton
          icon={exit === 'back' ? 'arrow-left' : 'close'}
          label={t(`actions.${exit}`)}
          onPress={() => navigation.goBack()}
        />
        <AppText
          aria-hidden
          weight="semiBold"
          numberOfLines={1}
          style={styles.toolbarTitle}>
          {isScrolled && title}
        </AppText>
        {action && <IconButton {...action} />}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={event =>
          setIsScrolled(
            event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET_DP,
          )
        }
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}>
        {title ? (
          <View style={styles.titles}>
            <AppText
              accessibilityRole="header"
              size={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'heading'}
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

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.xs,
      borderBottomWidth: 1,
      borderBottomColor: 'transparent',
    },
    scrolledToolbar: {borderBottomColor: colors.ui.border},
    toolbarTitle: {flex: 1},
    content: {
      flexGrow: 1,
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.xl,
    },
    titles: {gap: spacing.xs},
    footer: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm},
  });
