import type { Feature } from '../feature';
import { account } from './account';
import { alerts } from './alerts';
import { billing } from './billing';
import { cart } from './cart';
import { catalogue } from './catalogue';
import { delivery } from './delivery';
import { feedback } from './feedback';
import { home } from './home';
import { library } from './library';
import { lists } from './lists';
import { mail } from './mail';
import { news } from './news';
import { offers } from './offers';
import { operations } from './operations';
import { orders } from './orders';
import { payments } from './payments';
import { reading } from './reading';
import { recommendations } from './recommendations';
import { reviews } from './reviews';
import { sale } from './sale';
import { scan } from './scan';
import { search } from './search';
import { stores } from './stores';
import { wishlist } from './wishlist';

export const features: Feature[] = [
  account,
  alerts,
  billing,
  cart,
  catalogue,
  delivery,
  feedback,
  home,
  library,
  lists,
  mail,
  news,
  offers,
  operations,
  orders,
  payments,
  reading,
  recommendations,
  reviews,
  sale,
  scan,
  search,
  stores,
  wishlist,
];
