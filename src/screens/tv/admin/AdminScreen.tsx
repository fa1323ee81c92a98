import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LinkCodeCard} from '../../../components/tv/LinkCodeCard';
import {ScreenFrame} from '../../../components/tv/ScreenFrame';
import {useTvState} from '../../../hooks/tv/TvContext';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {AdminActions} from './AdminActions';
import {AdminHeading} from './AdminHeading';
import {DeviceStatusCard} from './DeviceStatusCard';
import {GuestModeSwitch} from './GuestModeSwitch';
import {InactivityTimeout} from './InactivityTimeout';

export function AdminScreen(): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const isLinked = useTvState(state => state.admin.isLinked);
  return (
    <InactivityTimeout>
      <ScreenFrame title={t('admin.title')}>
        <View style={styles.content}>
          <View style={styles.controls}>
            <AdminHeading />
            {isLinked && <GuestModeSwitch />}
            <DeviceStatusCard />
            <AdminActions hasPreferredFocus={!isLinked} />
          </View>
          <LinkCodeCard />
        </View>
      </ScreenFrame>
    </InactivityTimeout>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    content: {
      flex: 1,
      flexDirection: 'row',
      gap: spacing.xl,
      marginTop: spacing.lg,
    },
    controls: {flex: 1, gap: spacing.md},
  });
