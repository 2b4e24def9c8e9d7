import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import InfoRow from '@/components/InfoRow';
import Sheet from '@/components/Sheet';
import WeatherScene from '@/components/WeatherScene';
import { WEATHER_ICONS } from '@/constants/icons';
import { GAP, RADIUS } from '@/constants/layout';
import { WEATHERS, type Weather } from '@/constants/sounds';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectDriving, selectPreviewedWeather, selectWeather } from '@/store/selectors/live';
import { selectSoundscape } from '@/store/selectors/saved';
import { previewed, previewEnded } from '@/store/slices/playback';

function WeatherSheet({ weather }: { weather: Weather }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { world } = useAppSelector(selectSoundscape);

  return (
    <Sheet title={t('weather.hear')} onClose={() => dispatch(previewEnded())}>
      <WeatherScene world={world} weather={weather} style={styles.scene} />
      <View role="radiogroup" aria-label={t('weather.hear')} style={styles.choices}>
        {WEATHERS.map((choice) => (
          <InfoRow
            key={choice}
            icon={WEATHER_ICONS[choice]}
            title={t(`weather.${choice}.name`)}
            caption={t(`weather.${choice}.range`)}
            checked={choice === weather}
            onPress={() => dispatch(previewed(choice))}
          />
        ))}
      </View>
      <AppText size="small" color="muted">
        {t('weather.hearIntro')}
      </AppText>
    </Sheet>
  );
}

/** The current weather. With no drive running it opens a sheet that plays each of the four. */
function WeatherRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const weather = useAppSelector(selectWeather);
  const previewing = useAppSelector(selectPreviewedWeather);
  const driving = useAppSelector(selectDriving);
  const row = { icon: WEATHER_ICONS[weather], title: t(`weather.${weather}.name`) };

  if (driving) return <InfoRow {...row} caption={t(`weather.${weather}.hint`)} />;
  return (
    <>
      <InfoRow {...row} caption={t('weather.hear')} opens onPress={() => dispatch(previewed(weather))} />
      {previewing && <WeatherSheet weather={previewing} />}
    </>
  );
}

const styles = StyleSheet.create({
  scene: { aspectRatio: 16 / 9, borderRadius: RADIUS.card, overflow: 'hidden' },
  choices: { gap: GAP.small },
});

export default WeatherRow;
