import { Hono } from 'hono';

import type { StandIn, StandInContext } from '../stand-in';

type Town = [name: string, county: string, lat: number, lng: number, streets: string[]];

/** Real towns and streets, with invented lockers on them. */
const TOWNS: Town[] = [
  [
    'Tallinn',
    'Harju',
    59.437,
    24.7536,
    ['Narva mnt', 'Pärnu mnt', 'Endla', 'Sõle', 'Mustamäe tee', 'Punane', 'Paldiski mnt', 'Merivälja tee'],
  ],
  ['Tartu', 'Tartu', 58.378, 26.729, ['Riia', 'Kalda tee', 'Ujula', 'Turu', 'Ringtee']],
  ['Narva', 'Ida-Viru', 59.3797, 28.1791, ['Tallinna mnt', 'Kangelaste prospekt', 'Kreenholmi']],
  ['Pärnu', 'Pärnu', 58.3859, 24.4971, ['Papiniidu', 'Aida', 'Riia mnt']],
  ['Jõhvi', 'Ida-Viru', 59.3592, 27.4211, ['Narva mnt', 'Puru tee']],
  ['Viljandi', 'Viljandi', 58.3639, 25.59, ['Tallinna', 'Riia mnt']],
  ['Rakvere', 'Lääne-Viru', 59.3464, 26.3558, ['Laada', 'Lai']],
  ['Kuressaare', 'Saare', 58.2529, 22.4849, ['Tallinna', 'Raekoja']],
  ['Võru', 'Võru', 57.8339, 27.0194, ['Jüri', 'Vabaduse']],
  ['Haapsalu', 'Lääne', 58.9431, 23.5414, ['Posti', 'Tallinna mnt']],
  ['Valga', 'Valga', 57.7778, 26.0473, ['Raja']],
  ['Paide', 'Järva', 58.8856, 25.5572, ['Aiavilja']],
  ['Rapla', 'Rapla', 59.0072, 24.7928, ['Tallinna mnt']],
  ['Jõgeva', 'Jõgeva', 58.7469, 26.3939, ['Kesk']],
  ['Põlva', 'Põlva', 58.0603, 27.0694, ['Jaama']],
  ['Kärdla', 'Hiiu', 58.9978, 22.7492, ['Keskväljak']],
];

function locations(): Record<string, string>[] {
  const lockers = TOWNS.flatMap(([town, county, lat, lng, streets], townIndex) =>
    streets.map((street, index) => ({
      ZIP: String(96_000 + townIndex * 10 + index),
      NAME: `${town} ${street} pakiautomaat`,
      TYPE: '0',
      A0_NAME: 'EE',
      A1_NAME: `${county} maakond`,
      A2_NAME: town,
      A3_NAME: '',
      A5_NAME: street,
      A7_NAME: String(3 + ((townIndex + index * 17) % 60)),
      X_COORDINATE: (lng + 0.006 * index * Math.cos(index * 2)).toFixed(6),
      Y_COORDINATE: (lat - 0.003 * index * Math.abs(Math.sin(index * 2))).toFixed(6),
    })),
  );
  // The real list also has post offices, other countries, and places with no position.
  return [
    ...lockers,
    { ...lockers[0], ZIP: '10195', NAME: 'Tallinna postkontor', TYPE: '1' },
    { ...lockers[0], ZIP: '9950', NAME: 'Valkas pakomāts', A0_NAME: 'LV' },
    { ...lockers[0], ZIP: '96999', NAME: 'Avamata pakiautomaat', X_COORDINATE: '0', Y_COORDINATE: '0' },
  ];
}

export interface OmnivaStandIn extends StandIn {
  /** The list as it is served. Change it in place. */
  rows: Record<string, string>[];
}

export function startOmniva(context: StandInContext): OmnivaStandIn {
  const rows = locations();
  return {
    settings: { OMNIVA_URL: `${context.url}/locations.json` },
    routes: new Hono().get('/locations.json', (c) => c.json(rows)),
    rows,
  };
}
