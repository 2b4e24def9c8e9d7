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
  const [phase, setPhase] = useState<'closed' | 'moving' | 'open'>('closed');
  const width = ACTION_WIDTH * actions.length;

  function handleAction(action: RowAction) {
    row.current?.close();
    action.onPress();
  }

  function renderAction(action: RowAction) {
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
  }

  // The library lays its right-hand slot over its left-hand one, where nothing can then be pressed. So it gets only
  // a spacer, and the buttons lie beneath the row until it is open.
  const renderSpacer = () => <View style={{ width }} />;

  return (
    <View style={styles.clip}>
      {phase !== 'closed' && (
        <View style={[styles.actions, phase === 'open' && styles.raised, { width }]}>
          {actions.map(renderAction)}
        </View>
      )}
      {/* In a mirrored browser the library mismeasures its row, so that is laid out left to right. */}
      <View dir="ltr">
        <Swipeable
          ref={row}
          overshootLeft={false}
          overshootRight={false}
          renderLeftActions={direction === 'rtl' ? renderSpacer : undefined}
          renderRightActions={direction === 'ltr' ? renderSpacer : undefined}
          leftThreshold={ACTION_WIDTH / 2}
          rightThreshold={ACTION_WIDTH / 2}
          onSwipeableOpenStartDrag={() => setPhase('moving')}
          onSwipeableOpen={() => setPhase('open')}
          onSwipeableCloseStartDrag={() => setPhase('moving')}
          onSwipeableWillClose={() => setPhase('moving')}
          onSwipeableClose={() => setPhase('closed')}
        >
          <View dir={direction} style={{ backgroundColor: colors.page }}>
            {children(phase !== 'closed')}
          </View>
        </Swipeable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { borderRadius: RADIUS.list, overflow: 'hidden' },
  actions: { position: 'absolute', top: 0, bottom: 0, end: 0, flexDirection: 'row' },
  raised: { zIndex: 1 },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
});

export default SwipeActions;
