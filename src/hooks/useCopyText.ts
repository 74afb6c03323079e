import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that copies `text` and confirms it with `message`. */
export function useCopyText(): (text: string, message: string) => void {
  const { clipboard, haptics } = useServices().platform;
  const showToast = useToast();

  return useAsyncAction(async (text: string, message: string) => {
    await clipboard.setText(text);
    haptics.playEffect('success');
    showToast({ message, tone: 'success' });
  }).runAction;
}
