import de from './locales/de/tv.json';
import en from './locales/en/tv.json';
import es from './locales/es/tv.json';
import fr from './locales/fr/tv.json';

export const tvResources = {en, es, fr, de};
