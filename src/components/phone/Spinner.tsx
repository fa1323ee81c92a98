import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, type ActivityIndicatorProps} from 'react-native';
import {useTheme} from '../../themes/ThemeContext';

/** The platform's own spinner. */
export function Spinner(props: ActivityIndicatorProps): ReactElement {
  const {t} = useTranslation('host');
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('states.loading')}
      color={colors.tones.accent.text}
      {...props}
    />
  );
}
