import type {ProviderDescription} from '../booking-source.types';

export const icalDescription: ProviderDescription = {
  id: 'ical',
  kind: 'calendarFeed',
  name: {
    en: 'Airbnb, Vrbo or iCal',
    es: 'Airbnb, Vrbo o iCal',
    fr: 'Airbnb, Vrbo ou iCal',
    de: 'Airbnb, Vrbo oder iCal',
  },
  credentialHelp: {
    en: 'Open your listing’s calendar settings, choose to export the calendar and copy the link. Booking.com calendars don’t show where one stay ends and the next begins, so they can’t be used.',
    es: 'Abre los ajustes del calendario de tu anuncio, elige exportar el calendario y copia el enlace. Los calendarios de Booking.com no indican dónde termina una estancia y empieza otra, por lo que no se pueden usar.',
    fr: 'Ouvrez les réglages du calendrier de votre annonce, choisissez de l’exporter et copiez le lien. Les calendriers Booking.com ne distinguent pas les séjours et ne peuvent donc pas être utilisés.',
    de: 'Öffnen Sie die Kalendereinstellungen Ihres Inserats, exportieren Sie den Kalender und kopieren Sie den Link. Kalender von Booking.com trennen Aufenthalte nicht und können daher nicht verwendet werden.',
  },
  fields: [
    {
      name: 'feedUrl',
      type: 'url',
      label: {
        en: 'Calendar link',
        es: 'Enlace del calendario',
        fr: 'Lien du calendrier',
        de: 'Kalenderlink',
      },
      hint: {
        en: 'Starts with https:// or webcal://',
        es: 'Empieza por https:// o webcal://',
        fr: 'Commence par https:// ou webcal://',
        de: 'Beginnt mit https:// oder webcal://',
      },
    },
  ],
  requiresProperty: true,
  webhookHelp: null,
};
