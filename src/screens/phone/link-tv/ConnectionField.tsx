import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Connection} from '../../../api/generated';
import {SelectField} from '../../../components/phone/SelectField';
import {SelectSheet} from '../../../components/phone/SelectSheet';
import {matchesSearch} from '../../../services/phone/TextSearch';
import {describeSource} from '../connections/connectionTexts';
import type {LinkTarget} from './useLinkTarget';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export function ConnectionField({
  connections,
  target,
}: {
  connections: Connection[];
  target: LinkTarget;
}): ReactElement {
  const {t} = useTranslation('setup');
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const options = connections
    .filter(connection => matchesSearch(connection.name, searchText))
    .map(connection => ({
      value: connection.id,
      label: connection.name,
      description: describeSource(connection, t),
    }));

  return (
    <>
      <SelectField
        label={t('link.connection')}
        valueLabel={target.connection?.name ?? null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('link.connection')}
          options={options}
          selectedValue={target.connection?.id ?? null}
          search={
            connections.length > MAX_OPTION_COUNT_WITHOUT_SEARCH
              ? {text: searchText, onChange: setSearchText}
              : undefined
          }
          onSelect={target.selectConnection}
          onClose={() => {
            setIsOpen(false);
            setSearchText('');
          }}
        />
      )}
    </>
  );
}
