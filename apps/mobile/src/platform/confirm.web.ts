import { askInDialog, type Question } from '@/ui/ConfirmDialog';

/** `Alert.alert` does nothing in a browser, so the app draws the dialog. */
export function confirm(question: Question): Promise<boolean> {
  return askInDialog(question);
}
