import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { LOGO } from '@/assets/images';
import AppText from '@/components/AppText';
import { APP_NAME } from '@/constants/app';
import { GAP } from '@/constants/layout';

export type BrandMarkProps = { caption?: string };

function BrandMark({ caption }: BrandMarkProps) {
  return (
    <View style={styles.mark}>
      <Image aria-hidden accessibilityLabel="" source={LOGO} style={styles.logo} />
      <View style={styles.words}>
        <AppText size="title" weight="bold">
          {APP_NAME}
        </AppText>
        {caption && (
          <AppText size="small" color="muted">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: GAP.medium, paddingVertical: GAP.medium },
  logo: { width: 48, height: 48 },
  words: { flex: 1 },
});

export default BrandMark;
