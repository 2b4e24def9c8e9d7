import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import InfoRow from '@/components/InfoRow';
import Sheet from '@/components/Sheet';
import { directionOf, LANGUAGE_NAMES, LANGUAGES, type Language } from '@/constants/languages';
import { GAP } from '@/constants/layout';
import { useTheme } from '@/context/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectLanguage } from '@/store/selectors/saved';
import { changeSettings } from '@/store/thunks/settings';

function LanguageRow() {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const dispatch = useAppDispatch();
  const current = useAppSelector(selectLanguage);
  const [choosing, setChoosing] = useState(false);

  function handleChoose(language: Language) {
    setChoosing(false);
    void dispatch(changeSettings({ language }));
  }

  return (
    <>
      <InfoRow
        opens
        icon="translate"
        title={t('settings.language')}
        caption={LANGUAGE_NAMES[current]}
        onPress={() => setChoosing(true)}
      />
      <AppText size="small" color="muted">
        {t(direction === directionOf(current) ? 'settings.coachFollows' : 'settings.mirrorLater')}
      </AppText>
      {choosing && (
        <Sheet title={t('settings.language')} onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label={t('settings.language')} style={styles.languages}>
            {LANGUAGES.map((language) => (
              <InfoRow
                key={language}
                title={LANGUAGE_NAMES[language]}
                checked={language === current}
                onPress={() => handleChoose(language)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  languages: { gap: GAP.small },
});

export default LanguageRow;
