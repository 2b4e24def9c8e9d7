import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import ConnectionLine from '@/components/ConnectionLine';
import Screen from '@/components/Screen';
import { APP_NAME } from '@/constants/app';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectDriving } from '@/store/selectors/live';
import { selectLocationProblem } from '@/store/selectors/speed';
import { summaryOpened } from '@/store/slices/live';

import type { DrawerScreen } from '../routes';
import DriveControls from '../sections/drive-controls';
import LiveDials from '../sections/live-dials';
import LocationBanner from '../sections/location-banner';
import SoundscapeCard from '../sections/soundscape-card';
import WeatherRow from '../sections/weather-row';

/** A mounted phone must never need unlocking. */
function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function HomeScreen({ navigation }: DrawerScreen) {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const connection = useAppSelector((state) => state.device.connection);
  const problem = useAppSelector(selectLocationProblem);
  const driving = useAppSelector(selectDriving);
  const finishedTripId = useAppSelector((state) => state.live.finishedTripId);

  useEffect(() => {
    if (!focused || !finishedTripId) return;
    dispatch(summaryOpened());
    navigation.navigate('summary', { tripId: finishedTripId });
  }, [dispatch, navigation, focused, finishedTripId]);

  return (
    <Screen title={APP_NAME} onMenu={navigation.openDrawer} footer={<DriveControls />}>
      <ConnectionLine connection={connection} />
      {problem && problem !== 'background' && <LocationBanner problem={problem} />}
      <SoundscapeCard onChange={() => navigation.navigate('worlds')} />
      <LiveDials />
      <WeatherRow />
      {/* This one stays for a whole drive that is being scored, so it must not push the dials away. */}
      {problem === 'background' && <LocationBanner problem={problem} />}
      {driving && focused && <StayAwake />}
    </Screen>
  );
}

export default HomeScreen;
