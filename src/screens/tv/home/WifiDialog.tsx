import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Wifi} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {DialogCard} from '../../../components/tv/DialogCard';
import {QrCode} from '../../../components/tv/QrCode';
import {TvButton} from '../../../components/tv/TvButton';
import {TvModal} from '../../../components/tv/TvModal';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {formatWifiQrCode} from './wifiQrCode';

interface WifiDialogProps {
  wifi: Wifi;
  onClose(): void;
}

export function WifiDialog({wifi, onClose}: WifiDialogProps): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const fields = [
    {name: t('wifi.network'), value: wifi.ssid},
    {name: t('wifi.password'), value: wifi.password || t('wifi.openNetwork')},
  ];
  return (
    <TvModal onRequestClose={onClose}>
      <DialogCard
        title={t('wifi.dialogTitle')}
        message={t('wifi.instruction')}
        style={styles.card}
        actions={
          <TvButton label={t('close')} hasPreferredFocus onPress={onClose} />
        }>
        <View style={styles.content}>
          <QrCode
            value={formatWifiQrCode(wifi)}
            label={t('wifi.qrCode')}
            sizeDp={236}
          />
          <View style={styles.fields}>
            {fields.map(({name, value}) => (
              <View key={name}>
                <AppText size="small" tone="neutral">
                  {name}
                </AppText>
                <AppText size="title" weight="semiBold">
                  {value}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      </DialogCard>
    </TvModal>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    card: {width: 620},
    content: {flexDirection: 'row', alignItems: 'center', gap: spacing.xxl},
    fields: {flex: 1, gap: spacing.lg},
  });
