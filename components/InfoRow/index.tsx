import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Tappable, { type TappableProps } from '@/components/Tappable';
import type { Palette } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { GAP, RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme';

export type InfoRowProps = Pick<TappableProps, 'onPress' | 'disabled' | 'aria-label'> & {
  icon?: IconName;
  title: string;
  /** The title is not in the app's language. */
  verbatim?: boolean;
  caption?: string;
  color?: keyof Palette;
  /** Makes the row one of a set of choices, and says whether it is the chosen one. */
  checked?: boolean;
  /** The row leads to a sheet or a screen. */
  opens?: boolean;
  trailing?: ReactNode;
};

/** A filled row: a line of information, or a button if it has `onPress`. */
function InfoRow({
  icon,
  title,
  verbatim,
  caption,
  color = 'text',
  checked,
  opens,
  trailing,
  ...press
}: InfoRowProps) {
  const { colors } = useTheme();
  const ink = checked ? 'onTint' : color;
  const style = [styles.row, { backgroundColor: checked ? colors.tint : colors.fill }];
  const content = (
    <>
      {icon && <Icon name={icon} color={colors[ink]} />}
      <View style={styles.text}>
        <AppText weight="medium" color={ink} verbatim={verbatim}>
          {title}
        </AppText>
        {caption && (
          <AppText size="small" color={checked ? ink : 'muted'}>
            {caption}
          </AppText>
        )}
      </View>
      {trailing}
      {checked && <Icon name="check-circle" color={colors[ink]} size={20} />}
      {opens && <Icon name="chevron-right" color={colors.muted} />}
    </>
  );

  if (!press.onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable
      {...press}
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      style={style}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    padding: GAP.medium,
    borderRadius: RADIUS.list,
  },
  text: { flex: 1 },
});

export default InfoRow;
