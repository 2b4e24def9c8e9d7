import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Gauge from '@/components/Gauge';
import Icon from '@/components/Icon';
import { GAP } from '@/constants/layout';
import { useTheme } from '@/context/theme';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectCalm, selectSignalLost, selectSpeed } from '@/store/selectors/live';

function LiveDials() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const speed = useAppSelector((state) => formats.speed(selectSpeed(state) ?? 0));
  const signalLost = useAppSelector(selectSignalLost);
  const calm = useAppSelector(selectCalm);

  return (
    <View style={styles.dials}>
      <Card flush accessible testID="speed" style={styles.dial}>
        {signalLost ? (
          <Icon name="crosshairs-off" size={56} color={colors.muted} />
        ) : (
          <AppText size="speed" weight="semibold" figures style={styles.speed}>
            {speed}
          </AppText>
        )}
        <AppText
          size={signalLost ? 'body' : 'small'}
          color="muted"
          centered
          style={signalLost && styles.lost}
        >
          {signalLost ? t('home.noSignal') : formats.speedUnit}
        </AppText>
      </Card>
      <Card flush style={styles.dial}>
        <Gauge label={t('home.calm')} value={calm} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  dials: { flexDirection: 'row', gap: GAP.medium },
  dial: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: GAP.medium },
  speed: { letterSpacing: -3, marginBottom: -6 },
  lost: { marginTop: GAP.small },
});

export default LiveDials;
