import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AdminLogo} from '../../../components/tv/AdminLogo';
import {ClearPassProgress} from '../../../components/tv/ClearPassProgress';
import {ScreenFrame} from '../../../components/tv/ScreenFrame';
import {useTvState} from '../../../hooks/tv/TvContext';

export function CheckoutProgressScreen(): ReactElement {
  const {t} = useTranslation('tv');
  const pass = useTvState(state => state.clearPass);
  return (
    <ScreenFrame logo={<AdminLogo hasPreferredFocus />}>
      {pass && (
        <ClearPassProgress
          pass={pass}
          title={t(`progress.${pass.purpose}.title`)}
          message={t(`progress.${pass.purpose}.message`)}
        />
      )}
    </ScreenFrame>
  );
}
