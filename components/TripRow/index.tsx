import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import InfoRow from '@/components/InfoRow';
import { levelColor } from '@/constants/colors';

export type TripRowProps = {
  /** When the trip began. */
  title: string;
  /** Its duration and distance. */
  caption: string;
  score: number;
  onPress(): void;
};

function TripRow({ title, caption, score, onPress }: TripRowProps) {
  const { t } = useTranslation();
  return (
    <InfoRow
      title={title}
      caption={caption}
      aria-label={`${title}, ${caption}, ${t('trips.score', { score })}`}
      onPress={onPress}
      trailing={
        <View style={[styles.badge, { borderColor: levelColor(score) }]}>
          <AppText weight="bold" figures centered maxFontSizeMultiplier={1.2}>
            {score}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { width: 48, height: 48, justifyContent: 'center', borderWidth: 3, borderRadius: 24 },
});

export default TripRow;
