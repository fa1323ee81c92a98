import type {CredentialField, Localized} from '../booking-source.types';

/** For a brand, or a label that the host has to recognize in an English dashboard. */
export function createUntranslatedText(text: string): Localized<string> {
  return {en: text, es: text, fr: text, de: text};
}

export function createSecretField(
  name: string,
  label: Localized<string>,
): CredentialField {
  return {
    name,
    type: 'secret',
    label,
    hint: {
      en: 'Stored encrypted and never shown again',
      es: 'Se guarda con cifrado y no se vuelve a mostrar',
      fr: 'Cette valeur est chiffrée et ne sera plus affichée',
      de: 'Wird verschlüsselt gespeichert und nie wieder angezeigt',
    },
  };
}

export const API_KEY_LABEL: Localized<string> = {
  en: 'API key',
  es: 'Clave de API',
  fr: 'Clé API',
  de: 'API-Schlüssel',
};

export const OAUTH_CLIENT_FIELDS: CredentialField[] = [
  {
    name: 'clientId',
    type: 'text',
    label: {
      en: 'Client ID',
      es: 'ID de cliente',
      fr: 'ID client',
      de: 'Client-ID',
    },
    hint: {
      en: 'Shown after you create the app',
      es: 'Aparece al crear la aplicación',
      fr: 'Affiché après la création de l’application',
      de: 'Wird nach dem Erstellen der App angezeigt',
    },
  },
  createSecretField('clientSecret', {
    en: 'Client secret',
    es: 'Secreto de cliente',
    fr: 'Secret client',
    de: 'Client-Secret',
  }),
];
