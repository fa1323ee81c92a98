import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TvButton} from '../../../components/tv/TvButton';
import {useTvRuntime, useTvState} from '../../../hooks/tv/TvContext';
import {useCommand} from '../../../hooks/tv/useCommand';
import {AppGrid} from './AppGrid';
import {FooterMessage} from './FooterMessage';
import {HomeLayout} from './HomeLayout';

export function GuestModeOffScreen(): ReactElement {
  const {t} = useTranslation('tv');
  const runtime = useTvRuntime();
  const runCommand = useCommand();
  const hasApps = useTvState(state => state.apps.length > 0);
  return (
    <HomeLayout
      title={t('guestModeOff.heading')}
      footer={
        <>
          <FooterMessage
            icon="shield-off-outline"
            tone="neutral"
            title={t('guestModeOff.title')}
            message={t('guestModeOff.message')}
          />
          <TvButton
            icon="cog"
            label={t('admin.systemSettings')}
            hasPreferredFocus={!hasApps}
            onPress={() => runCommand(() => runtime.openSystemSettings())}
          />
        </>
      }>
      <AppGrid hasPreferredFocus />
    </HomeLayout>
  );
}
