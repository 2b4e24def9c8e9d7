import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Tappable from '@/components/Tappable';
import { GAP } from '@/constants/layout';
import { useTheme } from '@/context/theme';
import { feelChoice } from '@/utils/haptics';

export type ChoicePillProps<Value extends string> = {
  label: string;
  options: readonly Value[];
  value: Value;
  titleOf(option: Value): string;
  onChange(value: Value): void;
};

function ChoicePill<Value extends string>({
  label,
  options,
  value,
  titleOf,
  onChange,
}: ChoicePillProps<Value>) {
  const { colors } = useTheme();

  function handleChoose(option: Value) {
    feelChoice();
    onChange(option);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.pill, { backgroundColor: colors.fill, borderColor: colors.rule }]}
    >
      {options.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => handleChoose(option)}
          style={[styles.option, option === value && { backgroundColor: colors.text }]}
        >
          <AppText size="small" weight="semibold" color={option === value ? 'page' : 'text'} centered>
            {titleOf(option)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: 25, borderWidth: 1 },
  option: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: GAP.medium, borderRadius: 22 },
});

export default ChoicePill;
