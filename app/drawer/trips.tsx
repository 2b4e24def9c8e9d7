import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import CardList from '@/components/CardList';
import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import TripRow from '@/components/TripRow';
import type { Trip } from '@/engine/drive/types';
import { useFormats } from '@/hooks/use-formats';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectTrips } from '@/store/selectors/saved';
import { readOlderTrips, readRecentWeeks } from '@/store/thunks/trips';

import type { DrawerScreen } from '../routes';
import ProgressCard from '../sections/progress-card';

function TripsScreen({ navigation }: DrawerScreen) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  // Deferred, so that a page which arrives mid-scroll is read in one task and laid out in another.
  const trips = useDeferredValue(useAppSelector(selectTrips));
  const ready = useAppSelector((state) => state.saved.tripsReady);
  const hasOlder = useAppSelector((state) => state.saved.hasOlderTrips);
  const inFront = useAppSelector((state) => state.device.inFront);
  const visible = useIsFocused() && inFront;
  const empty = trips.length === 0;

  useLayoutEffect(() => {
    if (visible) dispatch(readRecentWeeks());
  }, [dispatch, visible]);

  useEffect(() => {
    if (empty && hasOlder) void dispatch(readOlderTrips());
  }, [dispatch, empty, hasOlder]);

  const renderTrip = useCallback(
    ({ item: trip }: { item: Trip }) => (
      <TripRow
        title={formats.dateTime(trip.startedAt)}
        caption={formats.tripLength(trip)}
        score={trip.overall}
        onPress={() => navigation.navigate('summary', { tripId: trip.id })}
      />
    ),
    [formats, navigation],
  );

  return (
    <Screen title={t('trips.title')} onMenu={navigation.openDrawer} list={!empty}>
      {!empty && (
        <CardList
          data={trips}
          renderItem={renderTrip}
          ListHeaderComponent={trips.length >= 2 ? ProgressCard : null}
          onEndReached={() => hasOlder && dispatch(readOlderTrips())}
        />
      )}
      {empty && ready && !hasOlder && (
        <EmptyState
          world="mountain"
          message={t('trips.empty')}
          actionTitle={t('trips.goHome')}
          onAction={() => navigation.navigate('home')}
        />
      )}
    </Screen>
  );
}

export default TripsScreen;
