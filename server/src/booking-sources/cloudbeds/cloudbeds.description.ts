import {
  API_KEY_LABEL,
  createSecretField,
  createUntranslatedText,
} from '../api/form-texts';
import type {ProviderDescription} from '../booking-source.types';

export const cloudbedsDescription: ProviderDescription = {
  id: 'cloudbeds',
  kind: 'his',
  name: createUntranslatedText('Cloudbeds'),
  credentialHelp: {
    en: 'In Cloudbeds, open Account › Apps & Marketplace › API Credentials and create an API key with read access to Hotel, Room, Reservation and Guest.',
    es: 'En Cloudbeds, abre Account › Apps & Marketplace › API Credentials y crea una clave de API con acceso de lectura a Hotel, Room, Reservation y Guest.',
    fr: 'Dans Cloudbeds, ouvrez Account › Apps & Marketplace › API Credentials et créez une clé API avec un accès en lecture à Hotel, Room, Reservation et Guest.',
    de: 'Öffnen Sie in Cloudbeds Account › Apps & Marketplace › API Credentials und erstellen Sie einen API-Schlüssel mit Lesezugriff auf Hotel, Room, Reservation und Guest.',
  },
  fields: [createSecretField('apiKey', API_KEY_LABEL)],
  requiresProperty: false,
  webhookHelp: null,
};
