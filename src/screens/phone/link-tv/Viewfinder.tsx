import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/IconBadge';
import {Button} from '../../../components/phone/Button';
import {Spinner} from '../../../components/phone/Spinner';
import {useDependencies} from '../../../hooks/phone/usePhoneRuntime';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {darkTheme} from '../../../themes/themes';
import {useCameraPermission} from './useCameraPermission';

const CORNERS_PATH =
  'M2 22V14A12 12 0 0 1 14 2H22M78 2H86A12 12 0 0 1 98 14V22M98 78V86A12 12 0 0 1 86 98H78M22 98H14A12 12 0 0 1 2 86V78';

/** The camera with its frame, or the reason why there is none. */
export function Viewfinder({
  onScan,
}: {
  onScan(text: string): void;
}): ReactElement {
  const {t} = useTranslation('setup');
  const styles = useStyles(createStyles);
  const {qrScanner} = useDependencies();
  const {status: permission, openSettings} = useCameraPermission();

  if (permission === 'denied' || permission === 'unavailable') {
    return (
      <Card style={styles.notice}>
        <IconBadge name="camera-off-outline" tone="neutral" size={56} />
        <AppText
          accessibilityRole="header"
          size="subtitle"
          weight="semiBold"
          isCentered>
          {t(`scan.${permission}Title`)}
        </AppText>
        <AppText size="small" tone="neutral" isCentered>
          {t(`scan.${permission}Message`)}
        </AppText>
        {permission === 'denied' && (
          <Button
            label={t('scan.openSettings')}
            variant="secondary"
            isCompact
            onPress={openSettings}
          />
        )}
      </Card>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('scan.camera')}
      style={styles.viewfinder}>
      {permission === 'granted' ? (
        <>
          <qrScanner.Camera onScan={onScan} style={StyleSheet.absoluteFill} />
          <Svg viewBox="0 0 100 100" width="68%" height="68%">
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={darkTheme.colors.text.primary}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </Svg>
        </>
      ) : (
        <Spinner color={darkTheme.colors.text.primary} />
      )}
    </View>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    notice: {alignItems: 'center', gap: spacing.md, padding: spacing.xl},
    viewfinder: {
      alignItems: 'center',
      justifyContent: 'center',
      width: '100%',
      aspectRatio: 1.15,
      overflow: 'hidden',
      // Dark in both themes, like the camera's picture.
      backgroundColor: darkTheme.colors.background.primary,
      borderColor: colors.ui.border,
      borderWidth: 1,
      borderRadius: radii.card,
    },
  });
