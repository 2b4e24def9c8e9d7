import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Activity } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { GAP, SCREEN_PADDING } from '@/constants/layout';

export type CardListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'ListHeaderComponent' | 'onEndReached'
>;

/** A new item goes on top, where it must be seen and not held above the fold. */
const SHOW_NEW_ITEMS = { disabled: true };

const idOf = (item: { id: string }) => item.id;

const Separator = () => <View style={styles.separator} />;

function CardList<Item extends { id: string }>(props: CardListProps<Item>) {
  // In a browser a covered screen has no height, and a list that went on measuring would mount every row to fill it.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Activity mode={covered ? 'hidden' : 'visible'}>
      <FlashList
        {...props}
        keyExtractor={idOf}
        ItemSeparatorComponent={Separator}
        maintainVisibleContentPosition={SHOW_NEW_ITEMS}
        onEndReachedThreshold={1.5}
        contentContainerStyle={styles.content}
      />
    </Activity>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING },
  separator: { height: GAP.small },
});

export default CardList;
