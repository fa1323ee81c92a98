import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useTheme} from '../../themes/ThemeContext';

/** A scanner needs a light margin around the modules. */
const QUIET_ZONE_RATIO = 0.085;

interface QrCodeProps {
  value: string;
  label: string;
  /** The quiet zone included. */
  sizeDp: number;
}

export const QrCode = memo(function QrCodeView({
  value,
  label,
  sizeDp,
}: QrCodeProps): ReactElement {
  const {colors, radii} = useTheme();
  const padding = Math.round(sizeDp * QUIET_ZONE_RATIO);
  return (
    <View
      role="img"
      aria-label={label}
      style={{
        padding,
        borderRadius: radii.md,
        backgroundColor: colors.focus.fill,
      }}>
      <QRCode
        value={value}
        size={sizeDp - 2 * padding}
        ecl="L"
        color={colors.focus.text}
        backgroundColor={colors.focus.fill}
      />
    </View>
  );
});
