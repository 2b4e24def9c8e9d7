import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/Icon';
import OnOffSwitch from '@/components/OnOffSwitch';
import VolumeSlider from '@/components/VolumeSlider';
import { SOUND_ICONS } from '@/constants/icons';
import { GAP, MIN_TARGET, RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme';
import type { Layer, LayerChange } from '@/engine/mix/types';

export type LayerRowProps = { layer: Layer; onChange(change: LayerChange): void };

/** One sound of the Mixer. Moving the slider of a sound that is off switches it on. */
function LayerRow({ layer, onChange }: LayerRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { soundId, enabled, volume } = layer;
  const sound = t(`sounds.${soundId}`);

  return (
    <View style={[styles.row, { borderBottomColor: colors.rule }]}>
      <View style={[styles.badge, { backgroundColor: enabled ? colors.tint : colors.fill }]}>
        <Icon name={SOUND_ICONS[soundId]} color={enabled ? colors.onTint : colors.muted} />
      </View>
      <View style={styles.middle}>
        <VolumeSlider
          title={sound}
          label={t('mixer.volumeOf', { sound })}
          value={volume}
          dimmed={!enabled}
          // In a task of its own, so that the thumb is painted first.
          onChange={(next) => setTimeout(() => onChange({ soundId, enabled: true, volume: next }))}
        />
      </View>
      <OnOffSwitch label={sound} value={enabled} onChange={(on) => onChange({ soundId, enabled: on })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.medium, borderBottomWidth: 1 },
  badge: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  middle: { flex: 1, paddingTop: GAP.medium },
});

export default LayerRow;
