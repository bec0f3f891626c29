/** `+372 5555 1234`. Anything but a stored Estonian number is left as it was written. */
export function spacedPhone(phone: string): string {
  return phone.replace(/^(\+372)(\d{3,4})(\d{4})$/, '$1 $2 $3');
}
