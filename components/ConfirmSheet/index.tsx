import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import ButtonRow from '@/components/ButtonRow';
import Sheet from '@/components/Sheet';

export type ConfirmSheetProps = {
  title: string;
  /** What will be lost. */
  message: string;
  onDelete(): void;
  onClose(): void;
};

function ConfirmSheet({ title, message, onDelete, onClose }: ConfirmSheetProps) {
  const { t } = useTranslation();

  function handleDelete() {
    onClose();
    onDelete();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <ButtonRow
        secondary={{ title: t('common.cancel'), onPress: onClose }}
        main={{ title: t('common.delete'), variant: 'danger', onPress: handleDelete }}
      />
    </Sheet>
  );
}

export default ConfirmSheet;
