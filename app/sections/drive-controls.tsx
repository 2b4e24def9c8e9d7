import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '@/components/ActionButton';
import { DRIVING_TARGET, GAP } from '@/constants/layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectDrive, selectDriving } from '@/store/selectors/live';
import { selectWantsSound } from '@/store/selectors/sound';
import { paused, played } from '@/store/slices/playback';
import { requestDrive, stopDrive } from '@/store/thunks/drive';
import { stopwatch } from '@/utils/formats';

function DriveControls() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const playing = useAppSelector(selectWantsSound);
  const driving = useAppSelector(selectDriving);
  const time = useAppSelector((state) => {
    const drive = selectDrive(state);
    return drive && stopwatch(drive.elapsedMs / 1000);
  });
  const stopTitle = time ? t('home.stopAfter', { time }) : t('home.stop');

  return (
    <View style={styles.controls}>
      <ActionButton
        variant="outline"
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'common.pause' : 'common.play')}
        onPress={() => dispatch(playing ? paused() : played())}
        style={styles.play}
      />
      <ActionButton
        variant={driving ? 'danger' : 'primary'}
        title={driving ? stopTitle : t('home.start')}
        label={driving ? t('home.stop') : undefined}
        onPress={() => dispatch(driving ? stopDrive() : requestDrive())}
        style={styles.drive}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: GAP.medium },
  play: { minHeight: DRIVING_TARGET },
  drive: { flex: 1, minHeight: DRIVING_TARGET },
});

export default DriveControls;
