import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTvInput, useTvState} from '../../hooks/tv/TvContext';
import {useTvTime} from '../../hooks/tv/useTvTime';
import type {TvViewState} from '../../stores/TvViewState';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import {Logo} from '../Logo';
import {
  LOGO_SIZE_DP,
  PRODUCT_NAME,
  SCREEN_MARGIN_X_DP,
  SCREEN_MARGIN_Y_DP,
} from './tvConstants';

interface ScreenFrameProps {
  /** By default the property and the room. */
  title?: string;
  /** Replaces the plain logo. */
  logo?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The margins and the header of a screen. Its focus guide recovers the focus when a focused control is removed. */
export function ScreenFrame({
  title,
  logo,
  style,
  children,
}: ScreenFrameProps): ReactElement {
  const {FocusGuide} = useTvInput();
  const styles = useStyles(createStyles);
  const roomTitle = useTvState(getRoomTitle);
  return (
    <FocusGuide autoFocus style={[styles.frame, style]}>
      <View style={styles.header}>
        {logo ?? <Logo size={LOGO_SIZE_DP} />}
        <AppText weight="semiBold" numberOfLines={1} style={styles.title}>
          {title ?? roomTitle}
        </AppText>
        <HeaderClock />
      </View>
      {children}
    </FocusGuide>
  );
}

function getRoomTitle({property}: TvViewState): string {
  return property === null
    ? PRODUCT_NAME
    : [property.groupName, property.name, property.roomLabel]
        .filter(Boolean)
        .join(' · ');
}

function HeaderClock(): ReactElement {
  const {nowMs, formatDayAndTime} = useTvTime();
  return <AppText weight="medium">{formatDayAndTime(nowMs, nowMs)}</AppText>;
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      paddingHorizontal: SCREEN_MARGIN_X_DP,
      paddingVertical: SCREEN_MARGIN_Y_DP,
    },
    header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    title: {flex: 1},
  });
