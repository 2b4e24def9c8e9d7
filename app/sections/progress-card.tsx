import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import StatTiles, { type Stat } from '@/components/StatTiles';
import WeekBars from '@/components/WeekBars';
import { GAP } from '@/constants/layout';
import type { Week } from '@/engine/review/progress';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectWeeks } from '@/store/selectors/saved';

const NO_VALUE = '–';

/** Reading older trips changes none of these weeks. */
const sameWeeks = (a: Week[], b: Week[]) => a.every((week, index) => shallowEqual(week, b[index]));

function ProgressCard() {
  const { t } = useTranslation();
  const formats = useFormats();
  const weeks = useAppSelector((state) => selectWeeks(state, formats.weekStartsOn), sameWeeks);

  function compare(
    label: string,
    figure: Exclude<keyof Week, 'startMs'>,
    write: (value: number) => string,
  ): Stat {
    const [before = null, now = null] = weeks.slice(-2).map((week) => week[figure]);
    const show = (value: number | null) => (value === null ? NO_VALUE : write(value));
    return {
      label,
      value: show(now),
      caption: t('progress.lastWeek', { value: show(before) }),
      // Only the score has a better and a worse: the totals of a week that has just begun are always lower.
      change: figure === 'score' && now !== null && before !== null ? now - before : 0,
    };
  }

  const bars = weeks.map(({ startMs, score }) => ({
    score,
    label: t(score === null ? 'progress.weekEmpty' : 'progress.weekScored', {
      date: formats.date(startMs),
      score,
    }),
  }));

  return (
    <Card style={styles.card}>
      <AppText role="heading" weight="semibold">
        {t('progress.title')}
      </AppText>
      <StatTiles
        stats={[
          compare(t('progress.score'), 'score', String),
          compare(t('progress.distance'), 'distanceM', formats.distance),
          compare(t('summary.smoothMinutes'), 'smoothMinutes', String),
        ]}
      />
      <WeekBars weeks={bars} />
      <AppText size="label" color="muted" centered>
        {t('progress.chart')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: GAP.medium },
});

export default ProgressCard;
