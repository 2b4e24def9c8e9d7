import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Artwork from '@/components/Artwork';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import SwipeActions, { type RowAction } from '@/components/SwipeActions';
import Tappable from '@/components/Tappable';
import { SOUND_ICONS } from '@/constants/icons';
import { GAP, MIN_TARGET, RADIUS } from '@/constants/layout';
import type { World } from '@/constants/sounds';
import { useTheme } from '@/context/theme';
import type { Layer } from '@/engine/mix/types';

export type MixCardProps = {
  name: string;
  world: World;
  /** The layers that can be heard. */
  layers: Layer[];
  coachEnabled: boolean;
  playing: boolean;
  actions: RowAction[];
  onPlay(): void;
  /** Asks for the actions as a list, by a long press or the card's menu button. */
  onMore(): void;
};

function MixCard({ name, world, layers, coachEnabled, playing, actions, onPlay, onMore }: MixCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const coach = t(coachEnabled ? 'soundscape.withCoach' : 'soundscape.soundOnly');

  return (
    <SwipeActions actions={actions}>
      {(swiped) => (
        <>
          <Tappable
            onPress={() => swiped || onPlay()}
            onLongPress={() => swiped || onMore()}
            accessibilityActions={actions.map(({ icon, title }) => ({ name: icon, label: title }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ icon }) => icon === nativeEvent.actionName)?.onPress()
            }
            style={[styles.card, { backgroundColor: playing ? colors.tint : colors.fill }]}
          >
            <View style={styles.top}>
              <Artwork world={world} style={styles.picture} />
              <View style={styles.titles}>
                <AppText weight="semibold" verbatim>
                  {name}
                </AppText>
                <AppText
                  size="small"
                  weight={playing ? 'medium' : 'regular'}
                  color={playing ? 'onTint' : 'muted'}
                >
                  {playing ? `${t('mixes.playing')} · ${coach}` : coach}
                </AppText>
              </View>
            </View>
            <View style={styles.sounds}>
              {layers.map(({ soundId, volume }) => (
                <View key={soundId} style={[styles.sound, { backgroundColor: colors.page }]}>
                  <Icon name={SOUND_ICONS[soundId]} size={16} color={colors.muted} />
                  <AppText size="label" weight="medium" style={styles.soundName}>
                    {`${t(`sounds.${soundId}`)} ${volume}`}
                  </AppText>
                </View>
              ))}
            </View>
          </Tappable>
          <View style={styles.corner}>
            <IconButton
              icon="dots-vertical"
              label={t('mixes.actionsFor', { name })}
              onPress={() => swiped || onMore()}
            />
          </View>
        </>
      )}
    </SwipeActions>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.medium, padding: GAP.medium },
  top: { flexDirection: 'row', alignItems: 'center', gap: GAP.medium, paddingEnd: MIN_TARGET - GAP.medium },
  picture: { width: 48, height: 48, borderRadius: RADIUS.list },
  titles: { flex: 1, gap: 2 },
  sounds: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  sound: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GAP.small,
    paddingVertical: 4,
    borderRadius: 12,
  },
  soundName: { flexShrink: 1 },
  corner: { position: 'absolute', top: 14, end: 0 },
});

export default MixCard;
