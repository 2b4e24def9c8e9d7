import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Gauge from '@/components/Gauge';
import InfoRow from '@/components/InfoRow';
import PillarBar from '@/components/PillarBar';
import Sheet from '@/components/Sheet';
import { GAP } from '@/constants/layout';
import { PILLAR_WEIGHTS, PILLARS, ratingSeconds } from '@/engine/drive/score';
import type { Pillar, Trip } from '@/engine/drive/types';
import { faultCount } from '@/engine/review/explain';
import { useFormats } from '@/hooks/use-formats';

function PillarSheet({ trip, pillar, onClose }: { trip: Trip; pillar: Pillar; onClose(): void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const points = 100 - trip[pillar];
  const cost = t(`pillars.${pillar}.cost`, {
    count: faultCount(trip, pillar),
    duration: formats.durationInWords(ratingSeconds(trip)),
    points,
  });

  return (
    <Sheet title={t(`pillars.${pillar}.name`)} onClose={onClose}>
      <View style={styles.gauge}>
        <Gauge label={t('pillars.thisTrip')} value={trip[pillar]} />
      </View>
      <InfoRow
        icon={points > 0 ? 'minus-circle-outline' : 'check-circle-outline'}
        title={points > 0 ? cost : t('pillars.nothingLost')}
        caption={t('pillars.share', { share: formats.percent(PILLAR_WEIGHTS[pillar]) })}
      />
      <AppText>{t(`pillars.${pillar}.measures`)}</AppText>
    </Sheet>
  );
}

function TripPillars({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const [explained, setExplained] = useState<Pillar | null>(null);

  return (
    <Card flush style={styles.card}>
      {PILLARS.map((pillar) => (
        <PillarBar
          key={pillar}
          title={t(`pillars.${pillar}.name`)}
          score={trip[pillar]}
          onPress={() => setExplained(pillar)}
        />
      ))}
      <AppText size="label" color="muted" style={styles.hint}>
        {t('summary.tapPillar')}
      </AppText>
      {explained && <PillarSheet trip={trip} pillar={explained} onClose={() => setExplained(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4 },
  hint: { padding: GAP.medium, paddingTop: 0 },
  gauge: { alignItems: 'center' },
});

export default TripPillars;
