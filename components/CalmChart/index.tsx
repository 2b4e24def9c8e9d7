import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import AppText from '@/components/AppText';
import { RED, TEAL } from '@/constants/colors';
import { useTheme } from '@/context/theme';
import type { CalmPoint } from '@/engine/drive/types';

export type CalmChartProps = {
  label: string;
  /** The line is broken between one run and the next. */
  runs: CalmPoint[][];
  /** Where harsh events are marked. */
  marks: CalmPoint[];
  durationS: number;
  durationLabel: string;
};

const HEIGHT = 128;
/** Room for a mark at the edge, and half an axis label's height. */
const INSET = 8;
const GRID = [100, 75, 50, 25, 0];

const Tick = ({ children }: { children: string | number }) => (
  <AppText size="label" color="muted" figures={typeof children === 'number'} maxFontSizeMultiplier={1.2}>
    {children}
  </AppText>
);

function CalmChart({ label, runs, marks, durationS, durationLabel }: CalmChartProps) {
  const { colors, direction } = useTheme();
  const [width, setWidth] = useState(0);

  const edges = [INSET, width - INSET];
  const x = scaleLinear([0, durationS], direction === 'rtl' ? edges.reverse() : edges);
  const y = scaleLinear([0, 100], [HEIGHT - INSET, INSET]);
  const across = (point: CalmPoint) => x(point.t);
  const up = (point: CalmPoint) => y(point.calm);
  const fill = area(across, y(0), up).digits(1);
  // With round caps a lone point is a dot. d3 closes it with Z, which a phone leaves undrawn.
  const stroke = (points: CalmPoint[]) => line(across, up).digits(1)(points)?.replace('Z', 'h0.01');
  const dots = marks.map((mark) => stroke([mark])).join('');

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.scale}>
        {GRID.map((calm) => (
          <Tick key={calm}>{calm}</Tick>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT} strokeLinecap="round" strokeLinejoin="round">
          {GRID.map((calm) => (
            <Line key={calm} x1={x(0)} x2={x(durationS)} y1={y(calm)} y2={y(calm)} stroke={colors.rule} />
          ))}
          <Path d={runs.map((run) => fill(run)).join('')} fill={TEAL.mid} fillOpacity={0.14} />
          <Path
            testID="calm-line"
            d={runs.map((run) => stroke(run)).join('')}
            fill="none"
            stroke={TEAL.deep}
            strokeWidth={2}
          />
          <Path testID="calm-marks" d={dots} stroke={RED} strokeWidth={8} />
        </Svg>
        <View style={styles.times}>
          <Tick>{0}</Tick>
          <Tick>{durationLabel}</Tick>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  scale: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
  times: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: INSET / 2 },
});

export default CalmChart;
