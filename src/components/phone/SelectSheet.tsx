import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {Icon} from '../Icon';
import {EmptyState} from './EmptyState';
import {ListRow} from './ListRow';
import {SearchField} from './SearchField';
import {Section} from './Section';
import {Sheet} from './Sheet';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SelectSheetProps<Value> {
  title: string;
  options: SelectOption<Value>[];
  selectedValue: Value | null;
  /** The sheet closes after it. */
  onSelect(value: Value): void;
  onClose(): void;
  /** Adds a search field and virtualizes the list. The caller filters `options` by `text`. */
  search?: {text: string; onChange(text: string): void};
  /** Replaces "No matches" while `options` is loading or has failed to load. */
  placeholder?: ReactElement;
  onEndReached?(): void;
}

export function SelectSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  search,
  placeholder,
  onEndReached,
}: SelectSheetProps<Value>): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);

  const renderOption = ({
    value,
    label,
    description,
  }: SelectOption<Value>): ReactElement => (
    <ListRow
      role="radio"
      title={label}
      subtitle={description}
      isChecked={value === selectedValue}
      trailing={
        value === selectedValue ? <Icon name="check" tone="accent" /> : null
      }
      onPress={() => {
        onSelect(value);
        onClose();
      }}
    />
  );

  if (!search) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Section>
          {options.map(option => (
            <View key={String(option.value)}>{renderOption(option)}</View>
          ))}
        </Section>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} isTall>
      <View style={styles.search}>
        <SearchField
          label={t('actions.search')}
          value={search.text}
          onChange={search.onChange}
        />
      </View>
      <FlashList
        data={options}
        keyExtractor={option => String(option.value)}
        renderItem={({item}) => renderOption(item)}
        ListEmptyComponent={
          placeholder ?? (
            <EmptyState icon="magnify" title={t('states.noMatches')} />
          )
        }
        onEndReached={onEndReached}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  });
