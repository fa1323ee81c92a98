import {useState, type ReactElement} from 'react';
import {useTvState} from '../../hooks/tv/TvContext';
import {useAdminGesture} from '../../hooks/tv/useAdminGesture';
import {useTvNavigation} from '../../navigation/tvRoutes';
import {Logo} from '../Logo';
import {Focusable} from './Focusable';
import {FocusRing} from './FocusRing';
import {LOGO_SIZE_DP, PRODUCT_NAME} from './tvConstants';

const LOGO_RADIUS_DP = 8;

/** The header's logo on the screens where the admin gesture works. A short press does nothing. */
export function AdminLogo({
  hasPreferredFocus,
}: {
  hasPreferredFocus?: boolean;
}): ReactElement {
  const navigation = useTvNavigation();
  const hasPin = useTvState(state => state.admin.hasPin);
  const [isLogoFocused, setIsLogoFocused] = useState(false);

  useAdminGesture(isLogoFocused, () =>
    navigation.navigate(hasPin ? 'AdminPin' : 'Admin'),
  );

  return (
    <Focusable
      label={PRODUCT_NAME}
      hasPreferredFocus={hasPreferredFocus}
      onFocus={() => setIsLogoFocused(true)}
      onBlur={() => setIsLogoFocused(false)}>
      {isFocused => (
        <>
          <Logo size={LOGO_SIZE_DP} />
          {isFocused && <FocusRing radius={LOGO_RADIUS_DP} />}
        </>
      )}
    </Focusable>
  );
}
