import ar from '../../assets/locales/ar.json';
import de from '../../assets/locales/de.json';
import en from '../../assets/locales/en.json';
import es from '../../assets/locales/es.json';
import fr from '../../assets/locales/fr.json';
import hi from '../../assets/locales/hi.json';
import pt from '../../assets/locales/pt.json';

export const resources = {
  ar: { translation: ar },
  de: { translation: de },
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  hi: { translation: hi },
  pt: { translation: pt },
};
