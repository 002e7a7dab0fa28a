import { useIsFocused } from '@react-navigation/native';
import { type BarcodeScanningResult, CameraView } from 'expo-camera';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MetricsSurface } from '@/components/MetricsSurface';
import { StatusBadge } from '@/components/StatusBadge';
import { defineStyles, radii, spacing, useStyles } from '@/themes';

import { extractLinkCode } from './saleSchema';

export const VIEWFINDER_HEIGHT = 248;
const TARGET_SIZE = 156;

export interface ViewfinderProps {
  /** Scanning is off while this is undefined. */
  onScan: ((linkCode: string) => void) | undefined;
  onError: () => void;
}

export function Viewfinder({ onScan, onError }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  const readBarcode = ({ data }: BarcodeScanningResult): void => {
    const linkCode = extractLinkCode(data);
    setHasSeenOtherCode(linkCode === undefined);
    if (linkCode) onScan?.(linkCode);
  };

  return (
    <MetricsSurface style={styles.viewfinder}>
      {/* A screen under another stays mounted, and its camera would keep running. */}
      {isFocused ? (
        <CameraView
          accessibilityLabel={t('recordSale.scanner.viewfinder')}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={onScan && readBarcode}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <View style={styles.target} />
      <View aria-live="polite" style={styles.hint}>
        <StatusBadge
          label={t(`recordSale.scanner.${hasSeenOtherCode ? 'unrecognized' : 'aim'}`)}
          tone={hasSeenOtherCode ? 'error' : 'neutral'}
        />
      </View>
    </MetricsSurface>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  viewfinder: {
    minHeight: VIEWFINDER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    overflow: 'hidden',
  },
  target: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderWidth: 3,
    borderColor: colors.onMetricsCard,
    borderRadius: radii.card,
  },
  hint: { maxWidth: '100%' },
}));
