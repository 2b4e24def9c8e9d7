import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '@/components/ActionButton';
import AppText from '@/components/AppText';
import { TYPE_SCALE } from '@/components/AppText/constants';
import SheetInput from '@/components/SheetInput';
import { TEAL } from '@/constants/colors';
import { GAP, RADIUS } from '@/constants/layout';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useTheme } from '@/context/theme';

export type NameFormProps = {
  initialName: string;
  /** Says what is wrong with a name, whatever other mixes there are. */
  check(name: string): 'nameMissing' | 'nameTooLong' | null;
  /** Returns a message if the name cannot be used after all. */
  onSubmit(name: string): string | undefined;
};

/** Asks for a mix's name, inside a sheet. */
function NameForm({ initialName, check, onSubmit }: NameFormProps) {
  const { t } = useTranslation();
  const { colors, typeface } = useTheme();
  const [active, setActive] = useState(false);
  const { control, handleSubmit, setError } = useForm({ defaultValues: { name: initialName } });

  function validate(name: string) {
    const problem = check(name);
    return problem ? t(`mixer.${problem}`, { max: MAX_NAME_LENGTH }) : true;
  }
  const { field, fieldState } = useController({ control, name: 'name', rules: { validate } });
  const { error } = fieldState;

  const handleSave = handleSubmit(({ name }) => {
    const message = onSubmit(name);
    if (message) setError('name', { message });
  });

  const borderColor = error ? colors.danger : active ? TEAL.deep : colors.border;
  return (
    <>
      <View style={styles.field}>
        <AppText size="label" weight="medium" color="muted">
          {t('mixer.nameLabel')}
        </AppText>
        <SheetInput
          aria-label={t('mixer.nameLabel')}
          returnKeyType="done"
          submitBehavior="submit"
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setActive(true)}
          onBlur={() => setActive(false)}
          onSubmitEditing={() => void handleSave()}
          selectionColor={TEAL.mid}
          style={[styles.input, { borderColor, color: colors.text }, typeface.medium]}
        />
        {error && (
          <AppText role="alert" aria-live="polite" size="small" color="danger">
            {error.message}
          </AppText>
        )}
      </View>
      <ActionButton title={t('common.save')} onPress={() => void handleSave()} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: GAP.medium,
    borderWidth: 1.5,
    borderRadius: RADIUS.list,
    fontSize: TYPE_SCALE.body.size,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default NameForm;
