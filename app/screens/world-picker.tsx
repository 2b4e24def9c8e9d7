import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Screen from '@/components/Screen';
import Section from '@/components/Section';
import SoundscapeTile from '@/components/SoundscapeTile';
import { GAP } from '@/constants/layout';
import { WORLDS } from '@/constants/sounds';
import { SOUNDSCAPES } from '@/engine/soundscapes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectSoundscape } from '@/store/selectors/saved';
import { chooseSoundscape } from '@/store/thunks/soundscapes';
import { feelChoice } from '@/utils/haptics';

import type { PushedScreen } from '../routes';

function WorldPickerScreen({ navigation }: PushedScreen<'worlds'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const active = useAppSelector(selectSoundscape);

  function handleChoose(id: string) {
    feelChoice();
    void dispatch(chooseSoundscape(id));
    navigation.popToTop();
  }

  return (
    <Screen title={t('soundscape.choose')} onBack={navigation.goBack}>
      {WORLDS.map((world) => (
        <Section key={world} title={t(`worlds.${world}.name`)} caption={t(`worlds.${world}.tagline`)}>
          <View style={styles.options}>
            {SOUNDSCAPES.filter((soundscape) => soundscape.world === world).map((soundscape) => (
              <SoundscapeTile
                key={soundscape.id}
                soundscape={soundscape}
                active={soundscape.id === active.id}
                onPress={() => handleChoose(soundscape.id)}
              />
            ))}
          </View>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: GAP.medium },
});

export default WorldPickerScreen;
