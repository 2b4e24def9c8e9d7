import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import BrandMark from '@/components/BrandMark';
import InfoRow from '@/components/InfoRow';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import { APP_VERSION } from '@/constants/app';
import { PILLAR_WEIGHTS, PILLARS } from '@/engine/drive/score';
import { useFormats } from '@/hooks/use-formats';

import type { PushedScreen } from '../routes';

function AboutScreen({ navigation }: PushedScreen<'about'>) {
  const { t } = useTranslation();
  const formats = useFormats();

  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <BrandMark caption={t('about.version', { version: APP_VERSION })} />
      <Section title={t('about.safetyTitle')}>
        <AppText>{t('about.safetyBody')}</AppText>
      </Section>
      <Section title={t('about.scoreTitle')}>
        <AppText>{t('about.scoreBody')}</AppText>
        {PILLARS.map((pillar) => (
          <InfoRow
            key={pillar}
            title={`${t(`pillars.${pillar}.name`)} · ${formats.percent(PILLAR_WEIGHTS[pillar])}`}
            caption={t(`pillars.${pillar}.measures`)}
          />
        ))}
      </Section>
      <Section title={t('about.privacyTitle')}>
        <AppText>{t('about.privacyBody')}</AppText>
      </Section>
      <InfoRow
        opens
        icon="script-text-outline"
        title={t('about.licences')}
        onPress={() => navigation.navigate('licences')}
      />
    </Screen>
  );
}

export default AboutScreen;
