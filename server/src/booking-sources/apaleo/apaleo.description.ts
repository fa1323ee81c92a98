import {createUntranslatedText, OAUTH_CLIENT_FIELDS} from '../api/form-texts';
import type {ProviderDescription} from '../booking-source.types';

export const apaleoDescription: ProviderDescription = {
  id: 'apaleo',
  kind: 'his',
  name: createUntranslatedText('Apaleo'),
  credentialHelp: {
    en: 'In Apaleo, open Apps › Connected apps › Add a new app › Add custom app. Select the scopes reservations.read and setup.read, and allow personal information so that guests are greeted by name.',
    es: 'En Apaleo, abre Apps › Connected apps › Add a new app › Add custom app. Selecciona los permisos reservations.read y setup.read, y permite los datos personales para saludar a los huéspedes por su nombre.',
    fr: 'Dans Apaleo, ouvrez Apps › Connected apps › Add a new app › Add custom app. Sélectionnez les droits reservations.read et setup.read, et autorisez les données personnelles pour accueillir les voyageurs par leur prénom.',
    de: 'Öffnen Sie in Apaleo Apps › Connected apps › Add a new app › Add custom app. Wählen Sie die Scopes reservations.read und setup.read, und erlauben Sie personenbezogene Daten, damit Gäste mit Namen begrüßt werden.',
  },
  fields: OAUTH_CLIENT_FIELDS,
  requiresProperty: false,
  webhookHelp: null,
};
