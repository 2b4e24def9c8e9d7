import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import ChoicePill from '@/components/ChoicePill';
import Section from '@/components/Section';
import VolumeSlider from '@/components/VolumeSlider';
import { SENSITIVITIES } from '@/constants/drive';
import { GAP } from '@/constants/layout';
import { UNITS } from '@/constants/units';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectSettings } from '@/store/selectors/saved';
import { auditionCoach, changeSettings } from '@/store/thunks/settings';

import LanguageRow from './language-row';

function CoachVolume() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const volume = useAppSelector((state) => selectSettings(state).coachVolume);

  return (
    <VolumeSlider
      title={t('settings.coachVolume')}
      value={volume}
      onChange={(coachVolume) => dispatch(changeSettings({ coachVolume }))}
      onRelease={() => dispatch(auditionCoach())}
    />
  );
}

/** The settings that the phone and a built-in car share. */
function Preferences() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unit = useAppSelector((state) => selectSettings(state).unit);
  const sensitivity = useAppSelector((state) => selectSettings(state).sensitivity);

  return (
    <>
      <Section title={t('settings.driving')}>
        <AppText weight="medium">{t('settings.unit')}</AppText>
        <ChoicePill
          label={t('settings.unit')}
          options={UNITS}
          value={unit}
          titleOf={(option) => t(`units.speed.${option}`)}
          onChange={(chosen) => dispatch(changeSettings({ unit: chosen }))}
        />
        <AppText weight="medium" style={styles.next}>
          {t('settings.sensitivity')}
        </AppText>
        <ChoicePill
          label={t('settings.sensitivity')}
          options={SENSITIVITIES}
          value={sensitivity}
          titleOf={(option) => t(`settings.${option}.name`)}
          onChange={(chosen) => dispatch(changeSettings({ sensitivity: chosen }))}
        />
        <AppText size="small" color="muted">
          {t(`settings.${sensitivity}.meaning`)}
        </AppText>
      </Section>
      <Section title={t('settings.voice')}>
        <CoachVolume />
        <LanguageRow />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  next: { marginTop: GAP.small },
});

export default Preferences;
