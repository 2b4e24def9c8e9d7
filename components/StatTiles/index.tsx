import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import { GAP, RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme';

export type Stat = {
  value: string;
  label: string;
  /** What the value is compared with. */
  caption?: string;
  /** Above 0 draws an arrow up, below 0 one down. */
  change?: number;
};

export type StatTilesProps = { stats: Stat[] };

function StatTiles({ stats }: StatTilesProps) {
  const { colors, largeText } = useTheme();
  return (
    <View style={[styles.tiles, !largeText && styles.row]}>
      {stats.map(({ value, label, caption, change = 0 }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, !largeText && styles.share, { backgroundColor: colors.fill }]}
        >
          <View style={styles.value}>
            <AppText size={caption ? 'heading' : 'title'} weight="semibold" centered style={styles.figure}>
              {value}
            </AppText>
            {change !== 0 && (
              <Icon
                name={change > 0 ? 'arrow-up' : 'arrow-down'}
                size={16}
                color={change > 0 ? colors.accent : colors.muted}
              />
            )}
          </View>
          <AppText
            size="label"
            weight={caption ? 'medium' : 'regular'}
            color={caption ? 'text' : 'muted'}
            centered
          >
            {label}
          </AppText>
          {caption && (
            <AppText size="label" color="muted" centered style={styles.caption}>
              {caption}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: GAP.small },
  row: { flexDirection: 'row' },
  tile: { gap: 2, paddingVertical: GAP.medium, paddingHorizontal: 4, borderRadius: RADIUS.list },
  share: { flex: 1 },
  value: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  caption: { marginTop: 'auto' },
  figure: { flexShrink: 1 },
});

export default StatTiles;
