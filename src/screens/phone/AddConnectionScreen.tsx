import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConnectionKind, Provider} from '../../api/generated';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/phone/ListRow';
import {QueryContent} from '../../components/phone/QueryContent';
import {Screen} from '../../components/phone/Screen';
import {Section} from '../../components/phone/Section';
import {useProviders} from '../../hooks/phone/useConnectionQueries';
import {ConnectionForm} from './connections/ConnectionForm';
import {KIND_ICONS} from './connections/connectionTexts';

const KINDS: ConnectionKind[] = ['channelManager', 'his', 'calendarFeed'];

export function AddConnectionScreen(): ReactElement {
  const {t} = useTranslation('setup');
  const query = useProviders();
  const [selectedProvider, setSelectedProvider] = useState<Provider | null>(
    null,
  );

  if (selectedProvider) {
    return (
      <ConnectionForm
        provider={selectedProvider}
        onChangeProvider={() => setSelectedProvider(null)}
      />
    );
  }
  return (
    <Screen
      title={t('addConnection.title')}
      subtitle={t('addConnection.question')}
      exit="close">
      <QueryContent query={query}>
        {providers =>
          KINDS.map(kind => (
            <Section key={kind}>
              <ListRow
                leading={<IconBadge name={KIND_ICONS[kind]} />}
                title={t(`kinds.${kind}.name`)}
                subtitle={t(`kinds.${kind}.description`)}
              />
              {providers
                .filter(provider => provider.kind === kind)
                .map(provider => (
                  <ListRow
                    key={provider.id}
                    title={provider.name}
                    isPlain
                    onPress={() => setSelectedProvider(provider)}
                  />
                ))}
            </Section>
          ))
        }
      </QueryContent>
    </Screen>
  );
}
