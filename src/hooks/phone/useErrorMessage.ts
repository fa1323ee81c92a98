import {useTranslation} from 'react-i18next';
import {getApiError, isNetworkError} from '../../api/apiErrors';

/** Returns a function that maps a failed request's error code to a translated message. */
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
