import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import { canStillAsk, type LocationProblem } from '@/engine/drive/access';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { mendLocation } from '@/store/thunks/location';

function LocationBanner({ problem }: { problem: LocationProblem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const prompts = useAppSelector(({ device }) => device.location && canStillAsk(device.location, problem));

  return (
    <Banner
      icon="map-marker-off-outline"
      title={t(`location.${problem}.title`)}
      message={t(`location.${problem}.fix`)}
      action={{
        title: t(prompts ? 'location.allow' : 'location.openSettings'),
        onPress: () => dispatch(mendLocation(problem)),
      }}
    />
  );
}

export default LocationBanner;
