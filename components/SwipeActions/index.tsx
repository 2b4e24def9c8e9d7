import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Tappable from '@/components/Tappable';
import { RED, WHITE } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme';

export type RowAction = { title: string; icon: IconName; destructive?: boolean; onPress(): void };

export type SwipeActionsProps = {
  actions: RowAction[];
  /** `swiped` is true from the start of a swipe until the row has closed, when a press on it is not meant as one. */
  children(swiped: boolean): ReactNode;
};

const ACTION_WIDTH = 84;

/** Reveals actions at the end of a row when it is swiped. */
function SwipeActions({ actions, children }: SwipeActionsProps) {
  const { colors, direction } = useTheme();
  const row = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);

  function handleAction(action: RowAction) {
    row.current?.close();
    action.onPress();
  }

  // While hidden the buttons are left out, so that neither a screen reader nor the Tab key finds them.
  const renderActions = () => (
    <View dir={direction} style={[styles.actions, { width: ACTION_WIDTH * actions.length }]}>
      {swiped &&
        actions.map((action) => {
          const [color, backgroundColor] = action.destructive ? [WHITE, RED] : [colors.onTint, colors.tint];
          return (
            <Tappable
              key={action.icon}
              onPress={() => handleAction(action)}
              style={[styles.action, { backgroundColor }]}
            >
              <Icon name={action.icon} color={color} />
              <AppText size="label" weight="medium" centered maxFontSizeMultiplier={1} style={{ color }}>
                {action.title}
              </AppText>
            </Tappable>
          );
        })}
    </View>
  );

  // In a mirrored browser the library mismeasures its row, so it is laid out left to right.
  return (
    <View dir="ltr" style={styles.clip}>
      <Swipeable
        ref={row}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={direction === 'rtl' ? renderActions : undefined}
        renderRightActions={direction === 'ltr' ? renderActions : undefined}
        leftThreshold={ACTION_WIDTH / 2}
        rightThreshold={ACTION_WIDTH / 2}
        onSwipeableOpenStartDrag={() => setSwiped(true)}
        onSwipeableClose={() => setSwiped(false)}
      >
        <View dir={direction} style={{ backgroundColor: colors.page }}>
          {children(swiped)}
        </View>
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { borderRadius: RADIUS.list, overflow: 'hidden' },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
});

export default SwipeActions;
