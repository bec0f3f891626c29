import { route } from '@/navigation/route';

import { OfferScreen } from './OfferScreen';

export const offersRoutes = { Offer: route(() => OfferScreen, { path: 'offers/:id' }) };
