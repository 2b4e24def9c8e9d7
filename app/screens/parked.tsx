import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import AppText from '@/components/AppText';
import ConnectionLine from '@/components/ConnectionLine';
import InfoRow from '@/components/InfoRow';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import { APP_NAME } from '@/constants/app';
import { locationProblem } from '@/engine/drive/access';
import { useAppSelector } from '@/hooks/use-store';

import DeleteAllRow from '../sections/delete-all-row';
import LocationBanner from '../sections/location-banner';
import Preferences from '../sections/preferences';

/** The one screen of the app when it is built into a car, which allows only setup and settings, while parked. */
function ParkedScreen() {
  const { t } = useTranslation();
  const location = useAppSelector((state) => state.device.location);
  const problem = location && locationProblem(location);

  return (
    <Screen title={APP_NAME} onBack={() => BackHandler.exitApp()}>
      <ConnectionLine connection="builtin" />
      <AppText>{t('parked.intro')}</AppText>
      {problem && <LocationBanner problem={problem} />}
      {location && !problem && <InfoRow icon="map-marker-check-outline" title={t('parked.allowed')} />}
      <Preferences />
      <Section title={t('settings.data')} caption={t('about.privacyBody')}>
        <DeleteAllRow />
      </Section>
    </Screen>
  );
}

export default ParkedScreen;
