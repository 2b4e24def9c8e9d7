import { StyleSheet, View } from 'react-native';

import ActionButton from '@/components/ActionButton';
import AppText from '@/components/AppText';
import Artwork, { type ArtworkProps } from '@/components/Artwork';
import { GAP } from '@/constants/layout';

export type EmptyStateProps = Pick<ArtworkProps, 'world' | 'weather'> & {
  message: string;
  /** The way forward. */
  actionTitle: string;
  onAction(): void;
};

function EmptyState({ world, weather, message, actionTitle, onAction }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <Artwork world={world} weather={weather} style={styles.picture} />
      <AppText size="heading" weight="medium" centered>
        {message}
      </AppText>
      <ActionButton title={actionTitle} onPress={onAction} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.section,
    padding: GAP.section,
  },
  picture: { width: 176, height: 176, borderRadius: 88 },
  action: { minWidth: 200 },
});

export default EmptyState;
