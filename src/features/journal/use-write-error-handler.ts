import { useToast } from '@/components/ui/toast-provider';

const WRITE_ERROR_MESSAGE = "Couldn't save, try again";

/** Returns the rejection handler for a journal action. */
export function useWriteErrorHandler(): () => void {
  const { showToast } = useToast();
  return () => showToast({ message: WRITE_ERROR_MESSAGE });
}
