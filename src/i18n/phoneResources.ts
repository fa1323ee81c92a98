import deHost from './locales/de/host.json';
import deSetup from './locales/de/setup.json';
import enHost from './locales/en/host.json';
import enSetup from './locales/en/setup.json';
import esHost from './locales/es/host.json';
import esSetup from './locales/es/setup.json';
import frHost from './locales/fr/host.json';
import frSetup from './locales/fr/setup.json';

export const phoneResources = {
  host: {en: enHost, es: esHost, fr: frHost, de: deHost},
  setup: {en: enSetup, es: esSetup, fr: frSetup, de: deSetup},
};
