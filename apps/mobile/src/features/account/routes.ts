import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const accountRoutes = {
  Account: route(placeholder('Account'), { path: 'account' }),
  SignIn: route(placeholder('SignIn'), { path: 'sign-in', modal: true }),
};
