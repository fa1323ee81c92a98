import {useField} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClockFormat} from '../../../api/generated';
import {zClockFormat} from '../../../api/generated/zod.gen';
import type {FieldProps} from '../../../components/phone/Field';
import {SelectField} from '../../../components/phone/SelectField';
import {
  SelectSheet,
  type SelectOption,
} from '../../../components/phone/SelectSheet';
import {LANGUAGE_NAMES, LANGUAGES} from '../../../i18n/languages';

const CLOCK_EXAMPLES: Record<ClockFormat, string> = {
  '24h': '15:00',
  '12h': '3:00 PM',
};

export function LocaleFields(): ReactElement {
  const {t} = useTranslation('setup');
  return (
    <>
      <OptionField
        name="language"
        label={t('guestScreen.language')}
        hint={t('guestScreen.languageHint')}
        options={LANGUAGES.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
      />
      <OptionField
        name="clockFormat"
        label={t('guestScreen.clock')}
        options={zClockFormat.options.map(value => ({
          value,
          label: t(`guestScreen.clockFormats.${value}`),
          description: CLOCK_EXAMPLES[value],
        }))}
      />
    </>
  );
}

interface OptionFieldProps extends FieldProps {
  /** The formik field. */
  name: string;
  options: SelectOption<string>[];
}

function OptionField({
  name,
  options,
  ...fieldProps
}: OptionFieldProps): ReactElement {
  const [{value}, , {setValue}] = useField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        valueLabel={
          options.find(option => option.value === value)?.label ?? null
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={fieldProps.label}
          options={options}
          selectedValue={value}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
