import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ConfirmSheet from '@/components/ConfirmSheet';
import Gauge from '@/components/Gauge';
import IconButton from '@/components/IconButton';
import InfoRow from '@/components/InfoRow';
import Screen from '@/components/Screen';
import StatTiles from '@/components/StatTiles';
import { GAP } from '@/constants/layout';
import { useTheme } from '@/context/theme';
import { soundscapeName } from '@/engine/car/catalogue';
import type { Trip } from '@/engine/drive/types';
import { costliestPillar, verdictOf } from '@/engine/review/explain';
import { findSoundscape } from '@/engine/soundscapes';
import { useFormats } from '@/hooks/use-formats';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectMixes, selectTrips } from '@/store/selectors/saved';
import { deleteTrip } from '@/store/thunks/trips';

import type { PushedScreen } from '../routes';
import TripPillars from '../sections/trip-pillars';
import { CalmOverTime, Moments } from '../sections/trip-timeline';

const COUNTS = ['harshBrakes', 'harshAccels', 'smoothMinutes'] as const;

function TripReport({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const formats = useFormats();
  const soundscape = findSoundscape(trip.soundscapeRef, useAppSelector(selectMixes));
  const costliest = costliestPillar(trip);

  return (
    <>
      <View style={[styles.head, !largeText && styles.row]}>
        <Gauge label={t('summary.score')} value={trip.overall} />
        <View style={[styles.facts, !largeText && styles.grow]}>
          <AppText size="subtitle" weight="semibold">
            {t(`summary.verdict.${verdictOf(trip.overall)}`)}
          </AppText>
          <AppText size="small" color="muted">
            {formats.dateTime(trip.startedAt)}
          </AppText>
          <AppText size="small" color="muted">
            {formats.tripLength(trip)}
          </AppText>
          <AppText size="small" color="muted" verbatim>
            {soundscape ? soundscapeName(soundscape, t) : t('soundscape.deletedMix')}
          </AppText>
        </View>
      </View>
      <TripPillars trip={trip} />
      <StatTiles
        stats={COUNTS.map((count) => ({ value: String(trip[count]), label: t(`summary.${count}`) }))}
      />
      <CalmOverTime trip={trip} />
      <InfoRow
        icon={costliest ? 'lightbulb-on-outline' : 'star-outline'}
        title={t(costliest ? `pillars.${costliest}.tip` : 'pillars.praise')}
      />
      {trip.events.length > 0 && <Moments events={trip.events} />}
    </>
  );
}

function TripSummaryScreen({ navigation, route }: PushedScreen<'summary'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const trip = useAppSelector((state) => selectTrips(state).find(({ id }) => id === route.params.tripId));
  const [confirming, setConfirming] = useState(false);

  function handleDelete() {
    navigation.goBack();
    if (trip) void dispatch(deleteTrip(trip));
  }

  return (
    <Screen
      title={t('summary.title')}
      onBack={navigation.goBack}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={t('summary.delete')}
          onPress={() => setConfirming(true)}
        />
      }
    >
      {trip && <TripReport trip={trip} />}
      {confirming && (
        <ConfirmSheet
          title={t('summary.deleteTitle')}
          message={t('summary.deleteBody')}
          onDelete={handleDelete}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'flex-start', gap: GAP.large },
  row: { flexDirection: 'row', alignItems: 'center' },
  facts: { gap: 2 },
  grow: { flex: 1 },
});

export default TripSummaryScreen;
