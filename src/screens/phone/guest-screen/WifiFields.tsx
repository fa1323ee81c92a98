import {useField} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '../../../components/phone/Section';
import {SwitchRow} from '../../../components/phone/SwitchRow';
import {TextField} from '../../../components/phone/TextField';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function WifiFields(): ReactElement {
  const {t} = useTranslation('setup');
  const [{value: isOpen}, , {setValue: setIsOpen}] =
    useField<boolean>('wifi.isOpen');
  return (
    <>
      <TextField
        name="wifi.ssid"
        label={t('wifi.ssid')}
        icon="wifi"
        {...VERBATIM_INPUT_PROPS}
      />
      {/* Not masked: the TV shows it to guests, and a typo must be visible. */}
      {!isOpen && (
        <TextField
          name="wifi.password"
          label={t('wifi.password')}
          icon="lock-outline"
          {...VERBATIM_INPUT_PROPS}
        />
      )}
      <Section>
        <SwitchRow
          title={t('wifi.open')}
          subtitle={t('wifi.openHint')}
          value={isOpen}
          onChange={setIsOpen}
        />
      </Section>
    </>
  );
}
