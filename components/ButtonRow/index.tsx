import { StyleSheet, View } from 'react-native';

import ActionButton, { type ActionButtonProps } from '@/components/ActionButton';
import { GAP } from '@/constants/layout';

export type ButtonRowProps = { secondary: ActionButtonProps; main: ActionButtonProps };

/** Two buttons side by side, or one above the other when their titles need the room. */
function ButtonRow({ secondary, main }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      <ActionButton variant="outline" {...secondary} style={styles.button} />
      <ActionButton {...main} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.medium },
  button: { flexGrow: 1, minWidth: '47%' },
});

export default ButtonRow;
