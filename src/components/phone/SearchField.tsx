import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {TextBox} from './TextBox';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation('host');
  return (
    <TextBox
      role="searchbox"
      accessibilityLabel={label}
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('actions.clearSearch')}
            tone="neutral"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
