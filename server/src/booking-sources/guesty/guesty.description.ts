import {createUntranslatedText, OAUTH_CLIENT_FIELDS} from '../api/form-texts';
import type {ProviderDescription} from '../booking-source.types';

export const guestyDescription: ProviderDescription = {
  id: 'guesty',
  kind: 'channelManager',
  name: createUntranslatedText('Guesty'),
  credentialHelp: {
    en: 'In your Guesty dashboard, open Integrations and create a new API application just for Afterstay. Copy the client ID and the client secret, which Guesty shows only once.',
    es: 'En tu panel de Guesty, abre Integrations y crea una aplicación de API solo para Afterstay. Copia el ID de cliente y el secreto de cliente, que Guesty solo muestra una vez.',
    fr: 'Dans votre tableau de bord Guesty, ouvrez Integrations et créez une application API réservée à Afterstay. Copiez l’ID client et le secret client, que Guesty n’affiche qu’une fois.',
    de: 'Öffnen Sie im Guesty-Dashboard Integrations und erstellen Sie eine API-Anwendung nur für Afterstay. Kopieren Sie die Client-ID und das Client-Secret, das Guesty nur einmal anzeigt.',
  },
  fields: OAUTH_CLIENT_FIELDS,
  requiresProperty: false,
  webhookHelp: null,
};
