import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {AdminLogo} from '../../../components/tv/AdminLogo';
import {ScreenFrame} from '../../../components/tv/ScreenFrame';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

/** The longest titles that fit on one line beside the Wi-Fi card. */
const MAX_HERO_TITLE_LENGTH = 20;
const MAX_DISPLAY_TITLE_LENGTH = 25;
const FULL_WIDTH_CHARACTER_PATTERN = /[\u2E80-\uD7AF]/g;

interface HomeLayoutProps {
  title: string;
  /** Below the title. */
  details?: ReactNode;
  /** Beside the title. */
  aside?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The layout of the screens that show the app grid. */
export function HomeLayout({
  title,
  details,
  aside,
  footer,
  children,
}: HomeLayoutProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ScreenFrame logo={<AdminLogo />}>
      <View style={styles.hero}>
        <View style={styles.greeting}>
          <AppText
            role="heading"
            size={getTitleSize(title)}
            weight="extraBold"
            numberOfLines={2}>
            {title}
          </AppText>
          {details}
        </View>
        {aside}
      </View>
      {children}
      <View style={styles.footer}>{footer}</View>
    </ScreenFrame>
  );
}

function getTitleSize(title: string): keyof Theme['fontSizes'] {
  const length =
    title.length + (title.match(FULL_WIDTH_CHARACTER_PATTERN)?.length ?? 0);
  if (length <= MAX_HERO_TITLE_LENGTH) {
    return 'hero';
  }
  return length <= MAX_DISPLAY_TITLE_LENGTH ? 'display' : 'heading';
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    hero: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xl,
    },
    greeting: {flex: 1, gap: spacing.sm},
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 44,
      marginTop: spacing.lg,
    },
  });
