import { useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Card from '@/components/Card';
import CoachSwitch from '@/components/CoachSwitch';
import IconButton from '@/components/IconButton';
import LayerRow from '@/components/LayerRow';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import { WORLD_SOUNDS, WORLDS, type SoundId } from '@/constants/sounds';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectDraftMix } from '@/store/selectors/saved';
import { draftRestored, draftStarted, setAsideDropped } from '@/store/slices/draft';
import { previewEnded } from '@/store/slices/playback';
import { adjustCoach, adjustLayer } from '@/store/thunks/mixes';

import type { DrawerScreen } from '../routes';
import MixerControls from '../sections/mixer-controls';

/** Each row selects its own layer, so a moving slider renders nothing else. */
function DraftLayer({ soundId }: { soundId: SoundId }) {
  const dispatch = useAppDispatch();
  const layer = useAppSelector((state) =>
    state.draft.current.layers.find((each) => each.soundId === soundId),
  );
  // The thumb and the sound follow the finger first, and the row's figure when there is time.
  const shown = useDeferredValue(layer);
  return shown && <LayerRow layer={shown} onChange={(changed) => dispatch(adjustLayer(changed))} />;
}

function MixerScreen({ navigation }: DrawerScreen) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectDraftMix(state)?.name);
  const coachEnabled = useAppSelector((state) => state.draft.current.coachEnabled);
  const hasSetAside = useAppSelector((state) => state.draft.setAside !== null);

  useEffect(() => navigation.addListener('blur', () => dispatch(previewEnded())), [dispatch, navigation]);

  function handleNew() {
    dispatch(previewEnded());
    dispatch(draftStarted());
  }

  return (
    <Screen
      title={t('mixer.title')}
      onMenu={navigation.openDrawer}
      trailing={<IconButton icon="plus" label={t('mixer.newMix')} onPress={handleNew} />}
      footer={<MixerControls />}
    >
      {hasSetAside && (
        <Banner
          icon="history"
          title={t('mixer.setAside')}
          trailing={
            <IconButton
              icon="trash-can-outline"
              label={t('common.delete')}
              onPress={() => dispatch(setAsideDropped())}
            />
          }
          action={{ title: t('mixer.restore'), onPress: () => dispatch(draftRestored()) }}
        />
      )}
      {name && (
        <AppText size="small" weight="medium" color="accent">
          {t('mixer.editing', { name })}
        </AppText>
      )}
      <Card flush>
        <CoachSwitch value={coachEnabled} onChange={(on) => dispatch(adjustCoach(on))} />
      </Card>
      {WORLDS.map((world) => (
        <Section key={world} title={t(`worlds.${world}.name`)}>
          <View>
            {WORLD_SOUNDS[world].map((soundId) => (
              <DraftLayer key={soundId} soundId={soundId} />
            ))}
          </View>
        </Section>
      ))}
    </Screen>
  );
}

export default MixerScreen;
