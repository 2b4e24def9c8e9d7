import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { createChannel } from '@/utils/channel';

const sheets = createChannel<1 | -1>();

/** Tells a phone's screen reader of the calling sheet, and keeps it off what lies behind. */
export function useCoverScreens(title: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  useEffect(() => {
    // A browser does this by itself for a modal dialog.
    if (Platform.OS === 'web') return;
    const reading = AccessibilityInfo.isScreenReaderEnabled();
    void reading.then((on) => on && sheets.emit(1));
    return () => void reading.then((on) => on && sheets.emit(-1));
  }, []);
}

/** The screens, with any sheet over them. */
function SheetHost({ children }: { children: ReactNode }) {
  const [covering, setCovering] = useState(0);
  useEffect(() => sheets.subscribe((change) => setCovering((count) => count + change)), []);

  return (
    <BottomSheetModalProvider>
      <View aria-hidden={covering > 0} collapsable={false} style={styles.screens}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

export default SheetHost;
