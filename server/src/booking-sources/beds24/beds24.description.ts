import {createSecretField, createUntranslatedText} from '../api/form-texts';
import type {ProviderDescription} from '../booking-source.types';

export const beds24Description: ProviderDescription = {
  id: 'beds24',
  kind: 'channelManager',
  name: createUntranslatedText('Beds24'),
  credentialHelp: {
    en: 'In Beds24, open the API page and generate a long life token (not an invite code) with read access to bookings, bookings-personal and properties. You choose each property’s time zone here afterwards.',
    es: 'En Beds24, abre la página API y genera un long life token (no un invite code) con acceso de lectura a bookings, bookings-personal y properties. Después elegirás aquí la zona horaria de cada alojamiento.',
    fr: 'Dans Beds24, ouvrez la page API et générez un long life token (pas un invite code) avec un accès en lecture à bookings, bookings-personal et properties. Vous choisirez ensuite ici le fuseau horaire de chaque logement.',
    de: 'Öffnen Sie in Beds24 die API-Seite und erzeugen Sie ein Long Life Token (keinen Invite Code) mit Lesezugriff auf bookings, bookings-personal und properties. Die Zeitzone jeder Unterkunft wählen Sie danach hier.',
  },
  fields: [
    createSecretField('token', createUntranslatedText('Long life token')),
  ],
  requiresProperty: false,
  webhookHelp: {
    en: 'For faster updates, open Settings › Properties › Access › Booking Webhook in Beds24 for each property, choose the version without personal data and paste this address.',
    es: 'Para recibir los cambios antes, abre Settings › Properties › Access › Booking Webhook en Beds24 para cada alojamiento, elige la versión sin datos personales y pega esta dirección.',
    fr: 'Pour des mises à jour plus rapides, ouvrez Settings › Properties › Access › Booking Webhook dans Beds24 pour chaque logement, choisissez la version sans données personnelles et collez cette adresse.',
    de: 'Für schnellere Aktualisierungen öffnen Sie in Beds24 für jede Unterkunft Settings › Properties › Access › Booking Webhook, wählen die Version ohne personenbezogene Daten und tragen diese Adresse ein.',
  },
};
