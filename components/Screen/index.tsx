import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '@/components/IconButton';
import ScreenHeader from '@/components/ScreenHeader';
import { GAP } from '@/constants/layout';
import { useTheme } from '@/context/theme';

import { COLUMN } from './constants';

export type ScreenProps = {
  title: string;
  /** The header leads with a menu button or a back arrow, whichever of these is given. */
  onMenu?(): void;
  onBack?(): void;
  trailing?: ReactNode;
  /** Pinned beneath the content. */
  footer?: ReactNode;
  /** The content is a list that does its own scrolling. */
  list?: boolean;
  children: ReactNode;
};

function Screen({ title, onMenu, onBack, trailing, footer, list, children }: ScreenProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) };
  const leading = onMenu ? (
    <IconButton icon="menu" label={t('common.openMenu')} onPress={onMenu} />
  ) : (
    onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
  );

  return (
    <View style={[styles.screen, safeArea, { backgroundColor: colors.page }]}>
      <ScreenHeader title={title} leading={leading} trailing={trailing} />
      {list ? (
        <View style={[COLUMN, styles.list]}>{children}</View>
      ) : (
        <ScrollView contentContainerStyle={[COLUMN, styles.content]}>{children}</ScrollView>
      )}
      {footer && <View style={[COLUMN, styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { flex: 1, padding: 0 },
  content: { flexGrow: 1, gap: GAP.medium },
  footer: { paddingTop: GAP.small },
});

export default Screen;
