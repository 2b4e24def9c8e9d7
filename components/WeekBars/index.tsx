import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { TEAL } from '@/constants/colors';
import { GAP } from '@/constants/layout';
import { useTheme } from '@/context/theme';

export type WeekBarsProps = {
  /** Oldest first. The last is this week. A week with no trip has no score. */
  weeks: { label: string; score: number | null }[];
};

const FULL_HEIGHT = 72;

function WeekBars({ weeks }: WeekBarsProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.chart}>
      {weeks.map(({ label, score }, index) => {
        const current = index === weeks.length - 1;
        const backgroundColor = score === null ? colors.rule : current ? TEAL.deep : TEAL.mid;
        return (
          <View key={label} accessible role="img" aria-label={label} style={styles.week}>
            <AppText
              size="label"
              weight={current ? 'bold' : 'regular'}
              color={current ? 'text' : 'muted'}
              figures
              centered
              maxFontSizeMultiplier={1}
            >
              {score}
            </AppText>
            <View
              style={[
                styles.bar,
                !current && styles.past,
                { backgroundColor, height: ((score ?? 0) / 100) * FULL_HEIGHT },
              ]}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: FULL_HEIGHT + 20, flexDirection: 'row', alignItems: 'flex-end', gap: GAP.small },
  week: { flex: 1, gap: 4 },
  bar: { minHeight: 4, borderRadius: 4 },
  past: { opacity: 0.6 },
});

export default WeekBars;
