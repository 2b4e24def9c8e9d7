import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '@/components/ConfirmSheet';
import InfoRow from '@/components/InfoRow';
import { useAppDispatch } from '@/hooks/use-store';
import { deleteAllData } from '@/store/thunks/settings';

function DeleteAllRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [confirming, setConfirming] = useState(false);

  return (
    <>
      <InfoRow
        icon="trash-can-outline"
        color="danger"
        title={t('settings.deleteAll')}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmSheet
          title={t('settings.deleteAllTitle')}
          message={t('settings.deleteAllBody')}
          onDelete={() => dispatch(deleteAllData())}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

export default DeleteAllRow;
