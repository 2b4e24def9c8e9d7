import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import OnOffSwitch from '@/components/OnOffSwitch';
import { GAP } from '@/constants/layout';

export type CoachSwitchProps = { value: boolean; onChange(value: boolean): void };

function CoachSwitch({ value, onChange }: CoachSwitchProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon name="account-voice" />
      <AppText weight="medium" style={styles.title}>
        {t('soundscape.coach')}
      </AppText>
      <OnOffSwitch label={t('soundscape.coach')} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    paddingHorizontal: GAP.medium,
    paddingVertical: 4,
  },
  title: { flex: 1 },
});

export default CoachSwitch;
