import { Map as MapLibre, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useRef, type ReactNode } from 'react';

import { useTheme, type Theme } from '@/theme/theme';

import estonia from './estonia.json';
import { ESTONIA, PIN, pinFeatures, type Pin, type PinMapProps } from './pins';

/** How far from a pin a tap still counts. */
const REACH = 20;

/** The outline ships with the app, so this map needs no token and no network. */
function styleFor({ colors }: Theme, pins: readonly Pin[]): StyleSpecification {
  return {
    version: 8,
    sources: {
      land: { type: 'geojson', data: estonia as GeoJSON.Feature },
      pins: { type: 'geojson', data: pinFeatures(pins) },
    },
    layers: [
      { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': colors.surface } },
      {
        id: 'coast',
        type: 'line',
        source: 'land',
        paint: { 'line-color': colors.outline, 'line-width': 0.6 },
      },
      {
        id: 'dots',
        type: 'circle',
        source: 'pins',
        paint: {
          'circle-radius': PIN.radius,
          'circle-color': colors.accent,
          'circle-stroke-width': PIN.ringWidth,
          'circle-stroke-color': colors.surface,
        },
      },
      {
        id: 'labels',
        type: 'symbol',
        source: 'pins',
        layout: {
          'text-field': ['get', 'label'],
          'text-font': ['Inter'],
          'text-size': PIN.fontSize,
          'text-anchor': 'top',
          'text-offset': [0, 0.7],
        },
        paint: { 'text-color': colors.text, 'text-halo-color': colors.surface, 'text-halo-width': 1.5 },
      },
    ],
  };
}

export function PinMap({ label, pins, onPinPress, onLoad, onFail }: PinMapProps): ReactNode {
  const theme = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<MapLibre>(null);

  useEffect(() => {
    if (!container.current) return;
    try {
      map.current = new MapLibre({
        container: container.current,
        bounds: [ESTONIA.sw, ESTONIA.ne],
        minZoom: 4,
        maxZoom: 12,
        attributionControl: false,
        dragRotate: false,
        locale: { 'Map.Title': label },
      });
    } catch {
      // The browser has no WebGL.
      return onFail();
    }
    const created = map.current;
    created.getCanvas().style.touchAction = 'none';
    created.on('load', onLoad);
    created.on('click', ({ point: { x, y } }) => {
      const [pin] = created.queryRenderedFeatures(
        [
          [x - REACH, y - REACH],
          [x + REACH, y + REACH],
        ],
        { layers: ['dots'] },
      );
      if (pin) onPinPress(String(pin.properties.id));
    });
    return () => created.remove();
  }, [label, onPinPress, onLoad, onFail]);

  useEffect(() => void map.current?.setStyle(styleFor(theme, pins), { diff: false }), [theme, pins, label]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
