import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryColors, onCategoryColor, radii, sizes } from '@/themes';

import { Text } from './Text';

interface BrandLogoProps {
  name: string;
  logoUrl?: string | null;
  category: keyof typeof categoryColors;
  size?: number;
}

/** The brand's logo, or its initial on its category's colour when there is none or it fails. */
export function BrandLogo({
  name,
  logoUrl,
  category,
  size = sizes.logo,
}: BrandLogoProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>();
  const shape = { width: size, height: size, borderRadius: (size * radii.logo) / sizes.logo };

  if (logoUrl && logoUrl !== failedUrl) {
    return (
      <Image
        source={{ uri: logoUrl }}
        alt=""
        onError={() => setFailedUrl(logoUrl)}
        style={[styles.image, shape]}
      />
    );
  }

  // Destructuring iterates by code point, so a surrogate pair stays whole.
  const [initial = ''] = name.trim();

  return (
    <View
      aria-hidden
      style={[styles.fallback, shape, { backgroundColor: categoryColors[category] }]}
    >
      <Text
        variant="figureSmall"
        allowFontScaling={false}
        style={{ color: onCategoryColor, fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // A dark logo with a transparent background would disappear on the dark palette.
  image: { backgroundColor: onCategoryColor },
  fallback: { alignItems: 'center', justifyContent: 'center' },
});
