import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Tappable from '@/components/Tappable';
import type { IconName } from '@/constants/icons';
import { GAP, RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme';

export type BannerProps = {
  icon: IconName;
  title?: string;
  message?: string;
  trailing?: ReactNode;
  /** The way to put it right. */
  action?: { title: string; onPress(): void };
};

function Banner({ icon, title, message, trailing, action }: BannerProps) {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors.caution }]}>
      <View style={styles.row}>
        <Icon name={icon} color={colors.onCaution} />
        <View style={styles.text}>
          {title && (
            <AppText weight="semibold" color="onCaution">
              {title}
            </AppText>
          )}
          {message && (
            <AppText size="small" color="onCaution">
              {message}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {action && (
        <Tappable onPress={action.onPress} style={[styles.action, { borderColor: colors.onCaution }]}>
          <AppText size="small" weight="bold" color="onCaution" centered>
            {action.title}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: GAP.small, padding: GAP.medium, borderRadius: RADIUS.list },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.medium },
  text: { flex: 1, gap: 2 },
  action: { justifyContent: 'center', padding: GAP.small, borderWidth: 1, borderRadius: RADIUS.list },
});

export default Banner;
