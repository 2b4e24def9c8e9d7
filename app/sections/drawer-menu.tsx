import {
  DrawerContentScrollView,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import BrandMark from '@/components/BrandMark';
import Icon from '@/components/Icon';
import Tappable from '@/components/Tappable';
import type { IconName } from '@/constants/icons';
import { GAP, RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme';

import type { DrawerRoutes } from '../routes';

const ITEMS: { route: keyof DrawerRoutes; icon: IconName }[] = [
  { route: 'home', icon: 'home-outline' },
  { route: 'mixer', icon: 'tune-variant' },
  { route: 'mixes', icon: 'playlist-music-outline' },
  { route: 'trips', icon: 'road-variant' },
  { route: 'settings', icon: 'cog-outline' },
];

function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const closed = useDrawerStatus() === 'closed';

  return (
    <DrawerContentScrollView testID="drawer-menu" aria-hidden={closed}>
      <View style={styles.brand}>
        <BrandMark />
      </View>
      {ITEMS.map(({ route, icon }) => {
        const current = state.routeNames[state.index] === route;
        return (
          <Tappable
            key={route}
            tabIndex={closed ? -1 : 0}
            accessibilityState={{ selected: current }}
            onPress={() => (current ? navigation.closeDrawer() : navigation.navigate(route))}
            style={[styles.item, current && { backgroundColor: colors.tint }]}
          >
            <Icon name={icon} color={current ? colors.onTint : colors.text} />
            <AppText
              weight={current ? 'semibold' : 'medium'}
              color={current ? 'onTint' : 'text'}
              maxFontSizeMultiplier={1.6}
              style={styles.title}
            >
              {t(`${route}.title`)}
            </AppText>
          </Tappable>
        );
      })}
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  brand: { paddingHorizontal: GAP.small, paddingBottom: GAP.medium },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.large,
    padding: GAP.medium,
    borderRadius: RADIUS.card,
  },
  title: { flex: 1 },
});

export default DrawerMenu;
