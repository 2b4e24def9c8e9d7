import { useEffect } from 'react';

import Toaster, { raiseToast } from '@/components/Toaster';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { noticesShown } from '@/store/slices/notices';

/** Shows waiting notices once the app is in front. Several at once share a toast, in the gravest one's colour. */
function Notices() {
  const dispatch = useAppDispatch();
  const notices = useAppSelector((state) => state.notices);
  const inFront = useAppSelector((state) => state.device.inFront);

  useEffect(() => {
    const gravest = notices.find(({ tone }) => tone === 'error') ?? notices[0];
    if (!gravest || !inFront) return;
    raiseToast(gravest.tone, notices.map(({ text }) => text).join('\n'));
    dispatch(noticesShown(notices.length));
  }, [dispatch, notices, inFront]);

  return <Toaster />;
}

export default Notices;
