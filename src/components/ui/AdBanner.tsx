import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BannerAd, BannerAdSize } from 'react-native-google-mobile-ads';

type Props = { unitId: string };

/** Takes no height until an ad has loaded. The request carries the unit's id and nothing of the user's. */
export function AdBanner({ unitId }: Props): ReactElement | null {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  if (status === 'failed') return null;
  return (
    <View testID="ad-banner" style={status === 'loaded' ? styles.shown : styles.collapsed}>
      <BannerAd
        unitId={unitId}
        size={BannerAdSize.LARGE_ANCHORED_ADAPTIVE_BANNER}
        onAdLoaded={() => setStatus('loaded')}
        onAdFailedToLoad={() => setStatus('failed')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { alignItems: 'center' },
  collapsed: { height: 0, overflow: 'hidden' },
});
