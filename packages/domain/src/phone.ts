const SPACING = /[\s().\p{Dash}]/gu;
// Mobiles start with 5 or 8 and have 7 or 8 digits; fixed lines have 7.
const NUMBER = /^(?:\+372|00372|372)?([58]\d{6,7}|[3467]\d{6})$/;

/** An Estonian number as people type it, in the form +3725551234. Null for anything else. */
export function toEstonianPhone(typed: string): string | null {
  const national = NUMBER.exec(typed.replace(SPACING, ''))?.[1];
  return national ? `+372${national}` : null;
}

/** Whether the number can get the text message with a locker's door code. */
export function isMobile(phone: string): boolean {
  return /^\+372[58]/.test(phone);
}
