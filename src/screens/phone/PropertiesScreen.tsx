import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/phone/EmptyState';
import {PagedList} from '../../components/phone/PagedList';
import {SearchField} from '../../components/phone/SearchField';
import {TabScreen} from '../../components/phone/TabScreen';
import {useDebouncedValue} from '../../hooks/phone/useDebouncedValue';
import {
  usePropertyList,
  usePropertyOverview,
} from '../../hooks/phone/usePropertyQueries';
import type {PhoneNavigation} from '../../navigation/PhoneRoutes';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {OverviewTiles} from './properties/OverviewTiles';
import {PropertyListRow} from './properties/PropertyListRow';
import {buildPropertyRows} from './properties/propertyRows';

export function PropertiesScreen(): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const navigation = useNavigation<PhoneNavigation>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const overview = usePropertyOverview();
  const properties = usePropertyList({search: search || undefined});
  const rows = useMemo(
    () => properties.data && buildPropertyRows(properties.data),
    [properties.data],
  );
  // While a cleared search reloads, its empty result is still on screen.
  const hasProperties = Boolean(
    rows?.length || searchText || search || properties.isPlaceholderData,
  );

  return (
    <TabScreen
      title={t('tabs.properties')}
      action={
        hasProperties
          ? {
              label: t('properties.linkTv'),
              icon: 'qrcode-scan',
              onPress: () => navigation.navigate('ScanCode'),
            }
          : undefined
      }>
      <PagedList
        query={properties}
        rows={rows}
        renderItem={({item}) => <PropertyListRow row={item} />}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        onRefresh={() =>
          Promise.all([properties.refetch(), overview.refetch()])
        }
        header={
          hasProperties && (
            <View style={styles.header}>
              <OverviewTiles overview={overview.data} />
              <SearchField
                label={t('properties.search')}
                value={searchText}
                onChange={setSearchText}
              />
            </View>
          )
        }
        emptyState={
          hasProperties ? (
            <EmptyState
              icon="magnify"
              title={t('states.noMatches')}
              message={t('properties.noMatchesMessage')}
            />
          ) : (
            <EmptyState
              icon="home-city"
              title={t('properties.emptyTitle')}
              message={t('properties.emptyMessage')}
              action={{
                label: t('properties.connect'),
                icon: 'plus',
                onPress: () => navigation.navigate('AddConnection'),
              }}
            />
          )
        }
      />
    </TabScreen>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({header: {gap: spacing.md, paddingBottom: spacing.md}});
