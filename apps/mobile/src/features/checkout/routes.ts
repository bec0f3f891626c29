import { paymentReturnPath } from '@bookstore/domain/payment-return';

import { route } from '@/navigation/route';

import { ConfirmationScreen } from './ConfirmationScreen';
import { PaymentScreen } from './PaymentScreen';

const options = { signIn: true, modal: true, noShake: true };

export const checkoutRoutes = {
  Payment: route(() => PaymentScreen, { ...options, path: 'pay/:id', noSwipeBack: true }),
  Confirmation: route(() => ConfirmationScreen, { ...options, path: paymentReturnPath(':id') }),
};
