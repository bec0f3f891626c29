import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { BarcodeCamera } from '@/platform/camera';
import { darkTheme, ThemeContext } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/use-announcement';

import type { Lookup } from './use-lookup';

interface Props {
  isAllowed: boolean;
  lookup: Lookup;
  onFail: () => void;
}

/** The camera's picture, with a frame to aim with. It is dark in either theme. */
export function Viewfinder({ isAllowed, lookup, onFail }: Props): ReactNode {
  const { t } = useI18n();
  const isOn = useIsFocused() && isAllowed;
  const [torch, setTorch] = useState(false);
  useAnnouncement(lookup.isBusy ? t('scan.looking') : undefined);

  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.finder}>
        {isOn && (
          <BarcodeCamera
            torch={torch}
            onCode={lookup.onSighting}
            onReady={lookup.onCameraReady}
            onFail={onFail}
          />
        )}
        <View style={styles.frame} />
        <Text preset="caption" align="center" role="status" style={styles.hint}>
          {t(lookup.isBusy ? 'scan.looking' : 'scan.aim')}
        </Text>
        {isOn && (
          <View style={styles.torch}>
            <IconButton
              icon={torch ? FlashlightOff : Flashlight}
              label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
              onPress={() => setTorch(!torch)}
            />
          </View>
        )}
      </View>
    </ThemeContext>
  );
}

const { colors } = darkTheme;

const styles = StyleSheet.create({
  finder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.background,
  },
  frame: {
    width: '85%',
    maxWidth: 320,
    height: 150,
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: colors.text,
    // Dims everything outside the frame.
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  hint: {
    position: 'relative',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  torch: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
