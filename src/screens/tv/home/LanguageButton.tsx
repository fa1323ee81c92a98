import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionRow} from '../../../components/tv/OptionRow';
import {SidePanel} from '../../../components/tv/SidePanel';
import {TvButton} from '../../../components/tv/TvButton';
import {TvModal} from '../../../components/tv/TvModal';
import {useTvRuntime, useTvState} from '../../../hooks/tv/TvContext';
import {useCommand} from '../../../hooks/tv/useCommand';
import {LANGUAGE_NAMES, LANGUAGES} from '../../../i18n/languages';

export function LanguageButton({
  hasPreferredFocus,
}: {
  hasPreferredFocus: boolean;
}): ReactElement {
  const {t} = useTranslation('tv');
  const runtime = useTvRuntime();
  const runCommand = useCommand();
  const currentLanguage = useTvState(state => state.language);
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  return (
    <>
      <TvButton
        icon="translate"
        label={LANGUAGE_NAMES[currentLanguage]}
        hasPreferredFocus={hasPreferredFocus}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TvModal onRequestClose={closePanel}>
          <SidePanel
            title={t('language.title')}
            message={t('language.message')}
            widthDp={400}>
            {LANGUAGES.map(language => (
              <OptionRow
                key={language}
                role="radio"
                label={LANGUAGE_NAMES[language]}
                isChecked={language === currentLanguage}
                hasPreferredFocus={language === currentLanguage}
                onPress={() =>
                  runCommand(() =>
                    runtime.setGuestLanguage(language).finally(closePanel),
                  )
                }
              />
            ))}
          </SidePanel>
        </TvModal>
      )}
    </>
  );
}
