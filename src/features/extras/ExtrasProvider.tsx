import {useEffect, type ReactNode} from 'react';

import {useAppDispatch, useAppSelector} from 'data/hooks/redux';
import {useServices} from 'services';
import {CourtThemeContext} from 'theme';

import {EXTRAS, recheck, selectCourtTheme} from './purchases';

/** Colours every court, and asks the store about the purchases without waiting for it. */
export function ExtrasProvider({children}: {children: ReactNode}): ReactNode {
  const {billing} = useServices();
  const dispatch = useAppDispatch();
  const courtTheme = useAppSelector(selectCourtTheme);

  useEffect(() => {
    if (billing) {
      EXTRAS.forEach(extra => dispatch(recheck(billing, extra)));
    }
  }, [billing, dispatch]);

  return <CourtThemeContext value={courtTheme}>{children}</CourtThemeContext>;
}
