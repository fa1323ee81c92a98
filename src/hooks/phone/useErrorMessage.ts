import {useTranslation} from 'react-i18next';
import {getApiError, isNetworkError} from '../../api/apiErrors';

/** Returns a function that words a failed request for the host, by its error code. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation(['host', 'setup']);
  return error => {
    const code = isNetworkError(error)
      ? 'unreachable'
      : (getApiError(error)?.code ?? 'unknown');
    return t([`setup:errors.${code}`, `host:errors.${code}`], {
      defaultValue: t('errors.unknown'),
    });
  };
}
