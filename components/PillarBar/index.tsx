import { Platform, StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Tappable from '@/components/Tappable';
import { levelColor } from '@/constants/colors';
import { GAP } from '@/constants/layout';
import { useTheme } from '@/context/theme';

export type PillarBarProps = { title: string; score: number; onPress(): void };

function PillarBar({ title, score, onPress }: PillarBarProps) {
  const { colors, direction, largeText } = useTheme();
  // The library mirrors its bar on a phone, but not in a browser.
  const mirrored = Platform.OS === 'web' && direction === 'rtl';

  return (
    <Tappable
      aria-label={`${title} ${score}`}
      onPress={onPress}
      style={[styles.pillar, !largeText && styles.row]}
    >
      <AppText size="small" weight="medium" style={!largeText && styles.title}>
        {title}
      </AppText>
      <View style={[styles.row, styles.meter]}>
        <View style={[styles.bar, mirrored && styles.mirrored]}>
          <Bar
            progress={score / 100}
            animated={false}
            width={null}
            height={8}
            borderWidth={0}
            borderRadius={4}
            color={levelColor(score)}
            unfilledColor={colors.rule}
          />
        </View>
        <View style={[styles.score, largeText && styles.wideScore]}>
          <AppText size="small" weight="semibold" figures>
            {score}
          </AppText>
        </View>
        <Icon name="chevron-right" size={18} color={colors.muted} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pillar: { paddingHorizontal: GAP.medium, paddingVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { width: 116 },
  meter: { flexGrow: 1 },
  bar: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
  score: { minWidth: 34, alignItems: 'flex-end' },
  wideScore: { minWidth: 62 },
});

export default PillarBar;
