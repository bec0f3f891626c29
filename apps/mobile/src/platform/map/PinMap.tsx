import Mapbox, { Camera, CircleLayer, MapView, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { getConfig } from '@/api/config';
import { useTheme } from '@/theme/theme';

import { ESTONIA, PIN, pinFeatures, type PinMapProps } from './pins';

export function PinMap({ label, pins, onPinPress, onLoad, onFail }: PinMapProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [hasToken, setHasToken] = useState(false);
  const hasLoaded = useRef(false);

  useEffect(() => {
    const { mapboxToken } = getConfig();
    if (!mapboxToken) return onFail();
    Mapbox.setAccessToken(mapboxToken).then(() => setHasToken(true), onFail);
  }, [onFail]);

  if (!hasToken) return null;
  return (
    <MapView
      aria-label={label}
      style={{ flex: 1 }}
      styleURL={isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      // Mapbox's telemetry would report the phone's position. It can be turned off only once a map exists.
      onWillStartLoadingMap={() => Mapbox.setTelemetryEnabled(false)}
      onDidFinishLoadingMap={() => {
        hasLoaded.current = true;
        onLoad();
      }}
      // This also fires for one missing tile of a map that works.
      onMapLoadingError={() => !hasLoaded.current && onFail()}
    >
      <Camera defaultSettings={{ bounds: ESTONIA }} />
      <ShapeSource
        id="pins"
        shape={pinFeatures(pins)}
        onPress={({ features }) => onPinPress(String(features[0]?.properties?.id))}
      >
        <CircleLayer
          id="dots"
          style={{
            circleRadius: PIN.radius,
            circleColor: colors.accent,
            circleStrokeWidth: PIN.ringWidth,
            circleStrokeColor: colors.surface,
          }}
        />
        <SymbolLayer
          id="labels"
          style={{
            textField: ['get', 'label'],
            textSize: PIN.fontSize,
            textAnchor: 'top',
            textOffset: [0, 0.8],
            textColor: colors.text,
          }}
        />
      </ShapeSource>
    </MapView>
  );
}
