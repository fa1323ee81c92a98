import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ManualReminderChip} from '../../../components/tv/ManualReminderChip';
import {TvButton} from '../../../components/tv/TvButton';
import {useTvNavigation} from '../../../navigation/tvRoutes';
import {AppGrid} from './AppGrid';
import {FooterMessage} from './FooterMessage';
import {HomeLayout} from './HomeLayout';

export function UnlinkedHomeScreen(): ReactElement {
  const {t} = useTranslation('tv');
  const navigation = useTvNavigation();
  return (
    <HomeLayout
      title={t('home.welcome')}
      details={<ManualReminderChip />}
      footer={
        <>
          <FooterMessage
            icon="key-variant"
            tone="accent"
            title={t('unlinked.title')}
            message={t('unlinked.message')}
          />
          <TvButton
            icon="cog"
            label={t('unlinked.setUp')}
            hasPreferredFocus
            onPress={() => navigation.navigate('Demo')}
          />
        </>
      }>
      <AppGrid hasPreferredFocus={false} />
    </HomeLayout>
  );
}
