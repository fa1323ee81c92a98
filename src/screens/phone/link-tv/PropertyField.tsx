import {useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/phone/EmptyState';
import {QueryPlaceholder} from '../../../components/phone/QueryContent';
import {SelectField} from '../../../components/phone/SelectField';
import {SelectSheet} from '../../../components/phone/SelectSheet';
import {useDebouncedValue} from '../../../hooks/phone/useDebouncedValue';
import {useNextPageLoader} from '../../../hooks/phone/useNextPageLoader';
import {usePropertyList} from '../../../hooks/phone/usePropertyQueries';
import {getPropertyTitle} from '../../../services/phone/DisplayNames';
import type {LinkTarget} from './useLinkTarget';

export function PropertyField({target}: {target: LinkTarget}): ReactElement {
  const {t} = useTranslation('setup');
  const {submitCount} = useFormikContext();
  const [isOpen, setIsOpen] = useState(false);
  const {property} = target;
  return (
    <>
      <SelectField
        label={t('link.property')}
        valueLabel={property && getPropertyTitle(property)}
        hint={
          property?.timeZone === null ? t('link.timeZoneMissing') : undefined
        }
        error={
          submitCount > 0 && !property ? t('link.propertyRequired') : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PropertySheet target={target} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** Without a selected connection, it lists the properties of all. */
function PropertySheet({
  target,
  onClose,
}: {
  target: LinkTarget;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation('setup');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = usePropertyList({connectionId: target.connection?.id, search});
  const loadNextPage = useNextPageLoader(query);
  const properties = query.data ?? [];

  function renderPlaceholder(): ReactElement | undefined {
    if (!query.data) {
      return <QueryPlaceholder query={query} />;
    }
    return search ? undefined : (
      <EmptyState
        icon="home-search-outline"
        title={t('link.noPropertiesTitle')}
        message={t('link.noPropertiesMessage')}
      />
    );
  }

  return (
    <SelectSheet
      title={t('link.property')}
      options={properties.map(property => ({
        value: property.id,
        label: getPropertyTitle(property),
        description:
          property.deviceCount > 0
            ? t('counts.devices', {count: property.deviceCount})
            : t('link.noDevices'),
      }))}
      selectedValue={target.property?.id ?? null}
      search={{text: searchText, onChange: setSearchText}}
      placeholder={renderPlaceholder()}
      onEndReached={loadNextPage}
      onSelect={propertyId =>
        target.selectProperty(properties.find(({id}) => id === propertyId)!)
      }
      onClose={onClose}
    />
  );
}
