import { createStore } from 'zustand';
import { useOverlay } from '../../hooks/useOverlay';
import ProgressDialog from './ProgressDialog';

/** Runs `task({onProgress, signal})` under a progress dialog. A cancelled task gives undefined. */
export function useLongTask() {
  const present = useOverlay();

  return async function withProgress(title, task) {
    const progress = createStore(() => 0);
    const controller = new AbortController();
    const dialog = present(ProgressDialog, { title, progress, onCancel: () => controller.abort() });
    try {
      return await task({
        signal: controller.signal,
        onProgress(fraction) {
          progress.setState(Math.round(fraction * 100));
          // The share sheet that may follow does not always answer.
          if (fraction === 1) dialog.close();
        },
      });
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      dialog.close();
    }
  };
}
