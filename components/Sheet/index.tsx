import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import { COLUMN } from '@/components/Screen/constants';
import { GAP, MIN_TARGET } from '@/constants/layout';
import { useTheme } from '@/context/theme';

import { useCoverScreens } from './host';
import { useBackKey } from './use-back-key';

export type SheetProps = {
  title: string;
  /** The title is something that the user typed. */
  verbatim?: boolean;
  /** Holds typed text, so a stray tap or swipe does not close it. */
  guarded?: boolean;
  onClose(): void;
  children: ReactNode;
};

/** The library's own background announces itself as a slider. */
function Background({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.sheet }]} />;
}

/** A bottom sheet that is open for as long as it is rendered. */
function Sheet({ title, verbatim, guarded, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);

  useEffect(() => modal.current?.present(), []);
  useBackKey(onClose);
  useCoverScreens(title);

  // The library also reports a dismissal once an unmounted sheet has slid away, when another may be open.
  const handleDismiss = () => modal.current && onClose();

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <View aria-hidden style={styles.backdrop}>
        <BottomSheetBackdrop
          {...props}
          accessible={false}
          accessibilityRole="none"
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          pressBehavior={guarded ? 'none' : 'close'}
        />
      </View>
    ),
    [guarded],
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={Background}
      backdropComponent={renderBackdrop}
      enablePanDownToClose={!guarded}
      enableContentPanningGesture={!guarded}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={top}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[COLUMN, styles.content, { marginBottom: bottom }]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              size="subtitle"
              weight="semibold"
              verbatim={verbatim}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
              style={[styles.close, { backgroundColor: colors.rule }]}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  content: { padding: GAP.large, gap: GAP.large },
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP.medium },
  title: { flex: 1 },
  close: { borderRadius: MIN_TARGET / 2 },
});

export default Sheet;
