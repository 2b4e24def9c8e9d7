import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { MIN_TARGET } from '@/constants/layout';
import { useTheme } from '@/context/theme';

export type ScreenHeaderProps = { title: string; leading?: ReactNode; trailing?: ReactNode };

function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { borderBottomColor: colors.rule }]}>
      <View style={styles.slot}>{leading}</View>
      <AppText
        role="heading"
        size="heading"
        weight="medium"
        centered
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.slot}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: 4, borderBottomWidth: 1 },
  slot: { width: MIN_TARGET, height: MIN_TARGET },
  title: { flex: 1 },
});

export default ScreenHeader;
