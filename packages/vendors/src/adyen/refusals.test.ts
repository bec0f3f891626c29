import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { parseSettings } from '../settings';
import { adyen } from '.';

test.each([
  ['167', { message: 'Adyen answered 422, error 167', status: 422 }],
  ['704', { message: 'Adyen answered 422, error 704', status: null }],
])('a refund that meets error %s fails as %o', async (errorCode, failure) => {
  const server = createServer((_request, response) =>
    response
      .writeHead(422)
      .end(JSON.stringify({ status: 422, errorCode, message: 'About mari@example.com' })),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const client = adyen.connect(
    parseSettings(adyen.settings, {
      ADYEN_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
      ADYEN_API_KEY: 'key',
      ADYEN_MERCHANT_ACCOUNT: 'Shop',
      ADYEN_HMAC_KEY: 'ab'.repeat(32),
      ADYEN_THEME_ID: 'theme',
    }),
  );

  const refund = client.refund({ reference: 'refund/1', paymentReference: 'PAYMENT', amount: null });
  await expect(refund).rejects.toMatchObject(failure);
});
