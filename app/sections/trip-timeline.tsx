import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '@/components/ActionButton';
import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import CalmChart from '@/components/CalmChart';
import Card from '@/components/Card';
import InfoRow from '@/components/InfoRow';
import { onCalmLine, unbrokenRuns } from '@/engine/drive/calm-series';
import type { HarshEvent, Trip } from '@/engine/drive/types';
import { useFormats } from '@/hooks/use-formats';
import { stopwatch } from '@/utils/formats';

const MOMENTS_AT_ONCE = 20;

export function CalmOverTime({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { calmSeries, events, durationS, unmeasuredS } = trip;
  const low = calmSeries.reduce((lowest, { calm }) => Math.min(lowest, calm), 100);
  const high = calmSeries.reduce((highest, { calm }) => Math.max(highest, calm), 0);

  return (
    <Card>
      <AppText role="heading" weight="semibold">
        {t('summary.calmOverTime')}
      </AppText>
      <CalmChart
        label={t('summary.chartLabel', { low, high })}
        runs={unbrokenRuns(calmSeries)}
        marks={onCalmLine(calmSeries, events)}
        durationS={durationS}
        durationLabel={formats.duration(durationS)}
      />
      {unmeasuredS > 0 && (
        <Banner
          icon="crosshairs-off"
          message={t('summary.unmeasured', { duration: formats.durationInWords(unmeasuredS) })}
        />
      )}
    </Card>
  );
}

export function Moments({ events }: { events: HarshEvent[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [shown, setShown] = useState(MOMENTS_AT_ONCE);

  return (
    <Card>
      <AppText role="heading" weight="semibold">
        {t('summary.moments')}
      </AppText>
      {events.slice(0, shown).map(({ kind, t: seconds, fromMps, toMps }, index) => (
        <InfoRow
          key={index}
          icon={kind === 'brake' ? 'car-brake-alert' : 'speedometer'}
          title={t(`summary.${kind}`)}
          caption={t('summary.speedChange', {
            from: formats.speed(fromMps),
            to: formats.speed(toMps),
            unit: formats.speedUnit,
          })}
          trailing={
            <AppText size="small" color="muted" figures maxFontSizeMultiplier={1.3}>
              {stopwatch(seconds)}
            </AppText>
          }
        />
      ))}
      {shown < events.length && (
        <ActionButton
          variant="outline"
          title={t('summary.moreMoments')}
          onPress={() => setShown(shown + MOMENTS_AT_ONCE)}
        />
      )}
    </Card>
  );
}
