import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ButtonRow from '@/components/ButtonRow';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectDriving } from '@/store/selectors/live';
import { selectDraftMix } from '@/store/selectors/saved';
import { selectDraftHeard } from '@/store/selectors/sound';
import { paused, previewed, previewEnded } from '@/store/slices/playback';
import { checkDraft } from '@/store/thunks/mixes';

import SaveMixSheet from './save-mix-sheet';

function MixerControls() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const heard = useAppSelector(selectDraftHeard);
  const overDrive = useAppSelector((state) => state.playback.preview === 'draft' && selectDriving(state));
  const savedName = useAppSelector((state) => selectDraftMix(state)?.name ?? '');
  const [naming, setNaming] = useState(false);

  function handlePreview() {
    if (heard) dispatch(overDrive ? previewEnded() : paused());
    else if (dispatch(checkDraft())) dispatch(previewed('draft'));
  }

  return (
    <>
      <ButtonRow
        secondary={{
          title: t('mixer.preview'),
          label: heard ? t('mixer.pausePreview') : undefined,
          icon: heard ? 'pause' : 'play',
          onPress: handlePreview,
        }}
        main={{ title: t('common.save'), onPress: () => setNaming(dispatch(checkDraft())) }}
      />
      {naming && <SaveMixSheet initialName={savedName} onClose={() => setNaming(false)} />}
    </>
  );
}

export default MixerControls;
