import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import { GAP } from '@/constants/layout';
import { useTheme } from '@/context/theme';
import type { Connection } from '@/engine/car/types';

export type ConnectionLineProps = { connection: Connection };

function ConnectionLine({ connection }: ConnectionLineProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const connected = connection !== 'none';
  return (
    <View aria-live="polite" style={styles.line}>
      <Icon
        name={connected ? 'car-connected' : 'car-off'}
        size={20}
        color={connected ? colors.accent : colors.muted}
      />
      <AppText size="small" color="muted" style={styles.text}>
        {t(`connection.${connection}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: GAP.medium },
  text: { flex: 1 },
});

export default ConnectionLine;
