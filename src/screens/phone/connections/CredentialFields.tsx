import type {ReactElement} from 'react';
import type {Provider} from '../../../api/generated';
import {Banner} from '../../../components/phone/Banner';
import {TextField} from '../../../components/phone/TextField';

/** The fields that the server describes for `provider`, under the formik field `credential`. */
export function CredentialFields({
  provider,
}: {
  provider: Provider;
}): ReactElement {
  return (
    <>
      <Banner
        tone="accent"
        icon="lightbulb-on-outline"
        message={provider.credentialHelp}
      />
      {provider.fields.map(field => (
        <TextField
          key={field.name}
          name={`credential.${field.name}`}
          label={field.label}
          hint={field.hint}
          isSecret={field.type === 'secret'}
          inputMode={field.type === 'url' ? 'url' : 'text'}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      ))}
    </>
  );
}
