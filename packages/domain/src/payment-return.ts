/** Where the payment page sends the customer afterwards, in the phone app and on the web alike. */
export const paymentReturnPath = (orderId: string): string => `checkout/${orderId}`;
