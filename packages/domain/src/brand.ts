import settings from './brand.json' with { type: 'json' };

/** The shop's name, contact details and colours, for the app, its native build and the e-mails. */
export const brand = settings;
