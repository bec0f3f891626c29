import { route } from '@/navigation/route';

import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ProfileScreen } from './ProfileScreen';
import { EmailLinkScreen } from './sign-in/EmailLinkScreen';
import { SignInScreen } from './sign-in/SignInScreen';

export const accountRoutes = {
  Account: route(() => AccountScreen, { path: 'account' }),
  Profile: route(() => ProfileScreen, { path: 'account/profile', tab: 'Account', signIn: true }),
  DeleteAccount: route(() => DeleteAccountScreen, {
    path: 'account/delete',
    tab: 'Account',
    signIn: true,
    noShake: true,
  }),
  SignIn: route(() => SignInScreen, { path: 'sign-in', modal: true, noShake: true }),
  EmailLink: route(() => EmailLinkScreen, { path: 'email-link', modal: true, noShake: true }),
};
