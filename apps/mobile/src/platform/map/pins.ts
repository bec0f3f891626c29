import type { Position } from '@bookstore/domain/geo';

export interface Pin extends Position {
  id: string;
  label: string;
}

export interface PinMapProps {
  label: string;
  pins: readonly Pin[];
  onPinPress: (id: string) => void;
  onLoad: () => void;
  onFail: () => void;
}

export const PIN = { radius: 7, ringWidth: 2, fontSize: 12 };

export function pinFeatures(pins: readonly Pin[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: pins.map(({ id, label, lat, lng }) => ({
      type: 'Feature',
      properties: { id, label },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  };
}

/** The whole of Estonia, as `[longitude, latitude]` corners. The view never depends on where the customer is. */
export const ESTONIA: Record<'sw' | 'ne', [number, number]> = { sw: [21.7, 57.45], ne: [28.6, 59.75] };
