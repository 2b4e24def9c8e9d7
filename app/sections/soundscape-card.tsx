import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import CoachSwitch from '@/components/CoachSwitch';
import Icon from '@/components/Icon';
import Tappable from '@/components/Tappable';
import WeatherScene from '@/components/WeatherScene';
import { DRIVING_TARGET, GAP } from '@/constants/layout';
import { useTheme } from '@/context/theme';
import { soundscapeName } from '@/engine/car/catalogue';
import { isAudible } from '@/engine/mix/layers';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectWeather } from '@/store/selectors/live';
import { selectSoundscape } from '@/store/selectors/saved';
import { switchCoach } from '@/store/thunks/soundscapes';

function SoundscapeCard({ onChange }: { onChange(): void }) {
  const { t } = useTranslation();
  const { colors, largeText } = useTheme();
  const dispatch = useAppDispatch();
  const soundscape = useAppSelector(selectSoundscape);
  const weather = useAppSelector(selectWeather);
  const sounds = soundscape.mix?.layers.filter(isAudible).map(({ soundId }) => t(`sounds.${soundId}`));

  return (
    <Card flush style={styles.card}>
      <WeatherScene key={soundscape.world} world={soundscape.world} weather={weather} style={styles.scene} />
      <View style={[styles.caption, !largeText && styles.row, { borderBottomColor: colors.rule }]}>
        <View style={[styles.titles, !largeText && styles.grow]}>
          <AppText size="subtitle" weight="semibold" verbatim>
            {soundscapeName(soundscape, t)}
          </AppText>
          <AppText size="small" color="muted" numberOfLines={sounds && 2}>
            {sounds?.join(' · ') ?? t(`worlds.${soundscape.world}.tagline`)}
          </AppText>
        </View>
        <Tappable aria-label={t('home.changeLabel')} onPress={onChange} style={[styles.row, styles.change]}>
          <AppText size="small" weight="semibold" color="accent">
            {t('home.change')}
          </AppText>
          <Icon name="chevron-right" size={20} color={colors.accent} />
        </Tappable>
      </View>
      <CoachSwitch value={soundscape.coachEnabled} onChange={(on) => dispatch(switchCoach(on))} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  scene: { flexGrow: 1, minHeight: 104 },
  caption: { paddingHorizontal: GAP.medium, borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  titles: { paddingVertical: 10 },
  grow: { flex: 1, paddingEnd: GAP.small },
  change: { minHeight: DRIVING_TARGET },
});

export default SoundscapeCard;
