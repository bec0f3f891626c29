import type { z } from 'zod';

/** What every vendor's folder exports: its settings, and how to make and check its client. */
export interface Vendor<Settings, Client> {
  name: string;
  /** Reads the vendor's environment variables, such as `ADYEN_API_KEY`. */
  settings: z.ZodObject & z.ZodType<Settings>;
  connect(settings: Settings): Client;
  /** A harmless call that fails when the address or the keys are wrong. */
  probe(client: Client): Promise<void>;
}

export function defineVendor<Settings, Client>(vendor: Vendor<Settings, Client>): Vendor<Settings, Client> {
  return vendor;
}

/** A call that did not give a usable answer. */
export class VendorError extends Error {
  override name = 'VendorError';

  constructor(
    message: string,
    /** The HTTP status; null after a timeout, a network fault or a reply that made no sense. */
    readonly status: number | null,
    /** The refusal's body. It may hold personal data, so it stays out of `message` and the logs. */
    readonly body = '',
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  /** Whether the same call may work later. */
  get isTemporary(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}
