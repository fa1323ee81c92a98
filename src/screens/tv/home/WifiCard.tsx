import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Wifi} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Focusable} from '../../../components/tv/Focusable';
import {FocusRing} from '../../../components/tv/FocusRing';
import {QrCode} from '../../../components/tv/QrCode';
import {useTvState} from '../../../hooks/tv/TvContext';
import type {Theme} from '../../../themes/Theme';
import {useStyles, useTheme} from '../../../themes/ThemeContext';
import {WifiDialog} from './WifiDialog';
import {formatWifiQrCode} from './wifiQrCode';

/** Select opens a larger code, with the name and the password in full. */
export function WifiCard({wifi}: {wifi: Wifi}): ReactElement {
  const {t} = useTranslation('tv');
  const {radii} = useTheme();
  const styles = useStyles(createStyles);
  const hasPhoto = useTvState(state => state.photoUri !== null);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Focusable
        label={t('wifi.title')}
        focusScale={1.03}
        onPress={() => setIsOpen(true)}>
        {isFocused => (
          <>
            <Card style={[styles.card, hasPhoto && styles.cardOnPhoto]}>
              <QrCode
                value={formatWifiQrCode(wifi)}
                label={t('wifi.qrCode')}
                sizeDp={100}
              />
              <View style={styles.texts}>
                <View style={styles.caption}>
                  <Icon name="wifi" size={16} tone="neutral" />
                  <AppText size="small" tone="neutral">
                    {t('wifi.title')}
                  </AppText>
                </View>
                <AppText weight="semiBold" numberOfLines={2}>
                  {wifi.ssid}
                </AppText>
                <AppText size="small" tone="neutral" numberOfLines={2}>
                  {wifi.password || t('wifi.openNetwork')}
                </AppText>
              </View>
            </Card>
            {isFocused && <FocusRing radius={radii.card} />}
          </>
        )}
      </Focusable>
      {isOpen && <WifiDialog wifi={wifi} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      width: 288,
      padding: spacing.md,
    },
    cardOnPhoto: {backgroundColor: colors.surface.scrim},
    texts: {flex: 1},
    caption: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  });
