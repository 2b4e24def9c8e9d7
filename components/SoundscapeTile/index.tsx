import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Artwork from '@/components/Artwork';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import Tappable from '@/components/Tappable';
import { TEAL, WHITE } from '@/constants/colors';
import { GAP, RADIUS } from '@/constants/layout';
import type { Soundscape } from '@/engine/soundscapes';

export type SoundscapeTileProps = { soundscape: Soundscape; active: boolean; onPress(): void };

function SoundscapeTile({ soundscape: { world, coachEnabled }, active, onPress }: SoundscapeTileProps) {
  const { t } = useTranslation();
  const title = t(coachEnabled ? 'soundscape.withCoach' : 'soundscape.soundOnly');
  return (
    <Tappable
      role="radio"
      aria-checked={active}
      aria-label={`${t(`worlds.${world}.name`)}, ${title}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Card flush style={styles.card}>
        <Artwork world={world} style={styles.picture} />
        <View style={styles.caption}>
          <Icon name={coachEnabled ? 'account-voice' : 'waveform'} size={20} />
          <AppText size="small" weight="medium" style={styles.title}>
            {title}
          </AppText>
        </View>
      </Card>
      {active && (
        <View style={styles.ring}>
          <View style={styles.tick}>
            <Icon name="check-bold" size={16} color={WHITE} />
          </View>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1 },
  picture: { aspectRatio: 3 / 2 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: GAP.small,
    padding: GAP.medium,
  },
  title: { flexShrink: 1 },
  ring: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: 6,
    borderWidth: 2,
    borderColor: TEAL.mid,
    borderRadius: RADIUS.card,
  },
  tick: { padding: 3, borderWidth: 2, borderColor: WHITE, borderRadius: 14, backgroundColor: TEAL.deep },
});

export default SoundscapeTile;
