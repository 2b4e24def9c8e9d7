import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import ButtonRow from '@/components/ButtonRow';
import Sheet from '@/components/Sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { askForBackground, declineBackground } from '@/store/thunks/location';

/** Says why background location is wanted, before the system asks for it. The stores require that. */
function BackgroundSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const open = useAppSelector((state) => state.device.asking === 'explanation');
  if (!open) return null;

  const handleDecline = () => dispatch(declineBackground());
  return (
    <Sheet title={t('location.askTitle')} onClose={handleDecline}>
      <AppText>{t('location.askBody')}</AppText>
      <ButtonRow
        secondary={{ title: t('location.askLater'), onPress: handleDecline }}
        main={{ title: t('location.askContinue'), onPress: () => void dispatch(askForBackground()) }}
      />
    </Sheet>
  );
}

export default BackgroundSheet;
