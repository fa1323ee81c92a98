import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AdminLogo} from '../../../components/tv/AdminLogo';
import {ManualReminderChip} from '../../../components/tv/ManualReminderChip';
import {PhotoBackdrop} from '../../../components/tv/PhotoBackdrop';
import {ScreenFrame} from '../../../components/tv/ScreenFrame';
import {TvButton} from '../../../components/tv/TvButton';
import {useTvState} from '../../../hooks/tv/TvContext';
import {useTvTime} from '../../../hooks/tv/useTvTime';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {MINUTE_MS} from '../../../utils/timeUnits';
import {PartialResult} from './PartialResult';
import {ReadyResult} from './ReadyResult';
import {StartWatchingDialog} from './StartWatchingDialog';

const BURN_IN_RADIUS_DP = 6;

export function RoomReadyScreen(): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const unclearedItems = useTvState(state => state.unclearedItems);
  const hasReminder = useTvState(state => state.reminderReason !== null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // Against burn-in, the content moves along a circle by one radian a minute.
  const angle = Math.floor(useTvTime().nowMs / MINUTE_MS);
  const transform = [
    {translateX: Math.round(BURN_IN_RADIUS_DP * Math.cos(angle))},
    {translateY: Math.round(BURN_IN_RADIUS_DP * Math.sin(angle))},
  ];

  return (
    <>
      <PhotoBackdrop textPosition="center" />
      <View testID="burn-in-shift" style={[styles.screen, {transform}]}>
        <ScreenFrame logo={<AdminLogo />}>
          <View style={styles.content}>
            {unclearedItems ? (
              <PartialResult items={unclearedItems} />
            ) : (
              <ReadyResult />
            )}
            {hasReminder && (
              <View>
                <ManualReminderChip />
              </View>
            )}
            <TvButton
              icon="play"
              label={t('watching.title')}
              hasPreferredFocus
              style={styles.button}
              onPress={() => setIsDialogOpen(true)}
            />
          </View>
        </ScreenFrame>
      </View>
      {isDialogOpen && (
        <StartWatchingDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1},
    content: {
      flex: 1,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      width: 720,
    },
    button: {marginTop: spacing.md},
  });
