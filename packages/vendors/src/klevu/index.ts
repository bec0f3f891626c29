import { defineVendor } from '../vendor';
import { klevuIndex } from './indexing';
import { klevuSearch } from './search';
import { NAME, settings } from './settings';

export const klevu = defineVendor({
  name: NAME,
  settings,
  connect: (config) => ({ search: klevuSearch(config), index: klevuIndex(config) }),
  async probe({ search, index }) {
    await search({ query: 'book', filters: {}, sort: 'relevance', offset: 0, limit: 1 });
    await index.declareAttributes();
  },
});
