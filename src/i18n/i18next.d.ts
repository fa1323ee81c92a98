import 'i18next';
import type common from './locales/en/common.json';
import type host from './locales/en/host.json';
import type notices from './locales/en/notices.json';
import type setup from './locales/en/setup.json';
import type tv from './locales/en/tv.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
      common: typeof common;
      host: typeof host;
      notices: typeof notices;
      setup: typeof setup;
      tv: typeof tv;
    };
  }
}
