import {
  API_KEY_LABEL,
  createSecretField,
  createUntranslatedText,
} from '../api/form-texts';
import type {ProviderDescription} from '../booking-source.types';

export const hostawayDescription: ProviderDescription = {
  id: 'hostaway',
  kind: 'channelManager',
  name: createUntranslatedText('Hostaway'),
  credentialHelp: {
    en: 'In your Hostaway dashboard, open Settings › Hostaway API and create a key. Copy the account ID and the key.',
    es: 'En tu panel de Hostaway, abre Settings › Hostaway API y crea una clave. Copia el ID de cuenta y la clave.',
    fr: 'Dans votre tableau de bord Hostaway, ouvrez Settings › Hostaway API et créez une clé. Copiez l’ID du compte et la clé.',
    de: 'Öffnen Sie im Hostaway-Dashboard Settings › Hostaway API und erstellen Sie einen Schlüssel. Kopieren Sie die Konto-ID und den Schlüssel.',
  },
  fields: [
    {
      name: 'accountId',
      type: 'text',
      label: {
        en: 'Account ID',
        es: 'ID de cuenta',
        fr: 'ID du compte',
        de: 'Konto-ID',
      },
      hint: {
        en: 'A number, such as 12345',
        es: 'Un número, como 12345',
        fr: 'Un nombre, par exemple 12345',
        de: 'Eine Zahl, zum Beispiel 12345',
      },
    },
    createSecretField('clientSecret', API_KEY_LABEL),
  ],
  requiresProperty: false,
  webhookHelp: {
    en: 'For instant updates, open Settings › Integrations in Hostaway, add a unified webhook and paste this address. Leave login and password empty.',
    es: 'Para recibir cambios al instante, abre Settings › Integrations en Hostaway, añade un webhook unificado y pega esta dirección. Deja el usuario y la contraseña en blanco.',
    fr: 'Pour des mises à jour instantanées, ouvrez Settings › Integrations dans Hostaway, ajoutez un webhook unifié et collez cette adresse. Laissez l’identifiant et le mot de passe vides.',
    de: 'Für sofortige Aktualisierungen öffnen Sie in Hostaway Settings › Integrations, fügen einen Unified Webhook hinzu und tragen diese Adresse ein. Login und Passwort bleiben leer.',
  },
};
