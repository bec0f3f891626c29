import { defineStrings } from '@/i18n/define-strings';

export const homeStrings = defineStrings({
  en: { scan: 'Scan', demo: 'Demo shop: prices and stories are invented.' },
  et: { scan: 'Skanni', demo: 'Näidispood: hinnad ja lood pole päris.' },
  ru: { scan: 'Сканер', demo: 'Демо-магазин: цены и истории выдуманы.' },
});
