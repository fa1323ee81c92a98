import {createContext, useCallback, useContext, useRef} from 'react';
import {useTranslation} from 'react-i18next';

type RunCommand = (
  command: () => Promise<void>,
  failureMessage?: string,
) => void;

export const ShowToastContext = createContext<(message: string) => void>(
  () => {},
);

/** Runs one command at a time, so that a double Select submits once. A failure shows a toast. */
export function useCommand(): RunCommand {
  const {t} = useTranslation('tv');
  const showToast = useContext(ShowToastContext);
  const isRunningRef = useRef(false);

  return useCallback(
    async (command, failureMessage = t('commandFailed')) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      try {
        await command();
      } catch {
        showToast(failureMessage);
      } finally {
        isRunningRef.current = false;
      }
    },
    [showToast, t],
  );
}
