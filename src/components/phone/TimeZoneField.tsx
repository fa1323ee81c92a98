import {useQuery} from '@tanstack/react-query';
import {useField} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listTimeZones} from '../../api/generated';
import {useApiClient, useDependencies} from '../../hooks/phone/usePhoneRuntime';
import {usePropertyTime} from '../../hooks/phone/usePropertyTime';
import {queryKeys} from '../../services/phone/QueryKeys';
import {matchesSearch} from '../../services/phone/TextSearch';
import {EmptyState} from './EmptyState';
import {QueryPlaceholder} from './QueryContent';
import {SelectField} from './SelectField';
import {SelectSheet, type SelectOption} from './SelectSheet';

/** A formik field for an IANA time zone. Its empty value is ''. */
export function TimeZoneField({name}: {name: string}): ReactElement {
  const {t} = useTranslation('setup');
  const [{value}, {touched, error}, {setValue}] = useField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  const time = usePropertyTime(value || null);
  return (
    <>
      <SelectField
        label={t('timeZone.label')}
        valueLabel={value ? createOption(value).label : null}
        hint={
          value
            ? t('timeZone.localTime', {time: time.formatTime(time.nowMs)})
            : t('timeZone.hint')
        }
        error={touched && error ? t('timeZone.required') : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeZoneSheet
          selectedValue={value}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface TimeZoneSheetProps {
  selectedValue: string;
  onSelect(timeZone: string): void;
  onClose(): void;
}

function TimeZoneSheet(props: TimeZoneSheetProps): ReactElement {
  const {t} = useTranslation('setup');
  const client = useApiClient();
  const {systemTimeZone} = useDependencies();
  const [searchText, setSearchText] = useState('');
  // Hermes cannot list time zones.
  const timeZones = useQuery({
    queryKey: queryKeys.timeZones,
    staleTime: Infinity,
    queryFn: async () => (await listTimeZones({client})).data.items,
  });

  const orderedTimeZones = timeZones.data
    ? orderTimeZones(timeZones.data, props.selectedValue, systemTimeZone)
    : [];
  const options = orderedTimeZones
    .filter(timeZone => matchesSearch(timeZone, searchText))
    .map(timeZone =>
      timeZone === systemTimeZone
        ? {...createOption(timeZone), description: t('timeZone.phoneZone')}
        : createOption(timeZone),
    );

  return (
    <SelectSheet
      {...props}
      title={t('timeZone.label')}
      options={options}
      search={{text: searchText, onChange: setSearchText}}
      placeholder={
        timeZones.data ? (
          <EmptyState
            icon="earth"
            title={t('timeZone.noMatchesTitle')}
            message={t('timeZone.noMatchesMessage')}
          />
        ) : (
          <QueryPlaceholder query={timeZones} />
        )
      }
    />
  );
}

/** The selected zone first, then the phone's zone and its region, then the others. */
function orderTimeZones(
  timeZones: string[],
  selectedZone: string,
  phoneZone: string,
): string[] {
  const [region] = phoneZone.split('/');
  const regionZones = timeZones.filter(timeZone => timeZone.startsWith(region));
  return [
    ...new Set([
      selectedZone || phoneZone,
      phoneZone,
      ...regionZones,
      ...timeZones,
    ]),
  ];
}

/** `America/New_York` is labeled `New York` and described as `America`. */
function createOption(timeZone: string): SelectOption<string> {
  const [city, ...regions] = timeZone.replace(/_/g, ' ').split('/').reverse();
  return {value: timeZone, label: city, description: regions.join(', ')};
}
