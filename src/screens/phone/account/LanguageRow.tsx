import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {ListRow} from '../../../components/phone/ListRow';
import {SelectSheet} from '../../../components/phone/SelectSheet';
import {usePhoneRuntime} from '../../../hooks/phone/usePhoneRuntime';
import {LANGUAGE_NAMES, LANGUAGES} from '../../../i18n/languages';

export function LanguageRow(): ReactElement {
  const {t} = useTranslation('host');
  const {chosenLanguage, chooseLanguage} = useStore(
    usePhoneRuntime().languageStore,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [null, ...LANGUAGES].map(language => ({
    value: language,
    label: language ? LANGUAGE_NAMES[language] : t('account.systemLanguage'),
  }));
  return (
    <>
      <ListRow
        icon="translate"
        title={t('account.language')}
        subtitle={
          options.find(option => option.value === chosenLanguage)?.label
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SelectSheet
          title={t('account.language')}
          options={options}
          selectedValue={chosenLanguage}
          onSelect={chooseLanguage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
