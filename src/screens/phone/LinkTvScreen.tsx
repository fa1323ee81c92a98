import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/phone/EmptyState';
import {QueryPlaceholder} from '../../components/phone/QueryContent';
import {Screen} from '../../components/phone/Screen';
import {useAllConnections} from '../../hooks/phone/useConnectionQueries';
import type {PhoneScreenProps} from '../../navigation/PhoneRoutes';
import {FoundDevice} from './link-tv/FoundDevice';
import {getLinkCodeProblem} from './link-tv/linkCode';
import {LinkForm} from './link-tv/LinkForm';
import {useLinkPreview} from './link-tv/useLinkPreview';

export function LinkTvScreen({
  route,
  navigation,
}: PhoneScreenProps<'LinkTv'>): ReactElement {
  const {t} = useTranslation(['setup', 'host']);
  const {code, propertyId} = route.params;
  const preview = useLinkPreview({code});
  const connections = useAllConnections();
  const problem = getLinkCodeProblem(preview.error);

  if (preview.data && connections.data?.length) {
    return (
      <LinkForm
        initialPreview={preview.data}
        connections={connections.data}
        initialPropertyId={propertyId}
      />
    );
  }

  function renderContent(): ReactElement {
    if (problem) {
      return (
        <EmptyState
          icon={
            problem === 'linkCodeExpired'
              ? 'timer-off-outline'
              : 'television-off'
          }
          tone="warning"
          title={t(`link.problems.${problem}.title`)}
          message={t(`link.problems.${problem}.message`)}
          action={{
            label: t('link.scanAgain'),
            icon: 'qrcode-scan',
            onPress: () => navigation.replace('ScanCode', {propertyId}),
          }}
        />
      );
    }
    if (!preview.data || !connections.data) {
      return <QueryPlaceholder query={preview.data ? connections : preview} />;
    }
    return (
      <>
        <FoundDevice preview={preview.data} />
        <EmptyState
          icon="swap-horizontal"
          title={t('link.noConnectionTitle')}
          message={t('link.noConnectionMessage')}
          action={{
            label: t('host:properties.connect'),
            icon: 'plus',
            onPress: () => navigation.navigate('AddConnection'),
          }}
        />
      </>
    );
  }

  return (
    <Screen title={t('link.title')} exit="close">
      {renderContent()}
    </Screen>
  );
}
