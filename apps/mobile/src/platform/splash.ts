import * as SplashScreen from 'expo-splash-screen';

export function holdSplash(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function hideSplash(): void {
  SplashScreen.hide();
}

/** A phone's splash screen is built into the app. A browser's is a picture of the last visit. */
export const keepAsSplash: (until: number) => void = () => undefined;
export const forgetSplash: () => void = () => undefined;
