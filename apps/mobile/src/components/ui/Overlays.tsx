import { useEffect, useId } from 'react';

import { PickingCover } from '@/components/photos/PickingCover';
import { addOverlayHost, useOverlays } from '@/store/overlays';

import { ConfirmDialog } from './ConfirmDialog';
import { ToastBar } from './ToastBar';

/**
 * Draws the open question and toast. The app has one and so has each sheet, and only the topmost
 * draws: anything outside a modal is hidden behind it.
 */
export const Overlays = () => {
  const id = useId();
  const { hosts, question, toast } = useOverlays();
  useEffect(() => addOverlayHost(id), [id]);
  if (hosts.at(-1) !== id) return null;

  return (
    <>
      <PickingCover />
      {toast && <ToastBar toast={toast} />}
      {question && <ConfirmDialog question={question} />}
    </>
  );
};
