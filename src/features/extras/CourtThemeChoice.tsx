import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Options} from 'components/Choice';
import {Panel} from 'components/Panel';
import {useAppDispatch, useAppSelector} from 'data/hooks/redux';
import {courtThemeChosen} from 'data/redux/club';
import {t} from 'i18n';
import {makeStyles} from 'theme';
import {COURT_THEME_NAMES, courtFloors} from 'theme/courtThemes';

import {selectCourtTheme, selectIsUnlocked} from './purchases';

const useStyles = makeStyles(({colors, radius}) => ({
  swatch: {
    width: 24,
    height: 24,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.courtLine,
  },
}));

/** Shows nothing until the themes are unlocked. */
export function CourtThemeChoice(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectCourtTheme);
  if (!useAppSelector(state => selectIsUnlocked(state, 'court_themes'))) {
    return null;
  }
  return (
    <Panel title={t('settings.courtColour')}>
      <Options
        label={t('settings.courtColour')}
        value={chosen}
        onChange={name => dispatch(courtThemeChosen(name))}
        options={COURT_THEME_NAMES.map(name => ({
          value: name,
          label: t(`settings.courtTheme.${name}`),
          leading: (
            <View
              style={[styles.swatch, {backgroundColor: courtFloors[name][0]}]}
            />
          ),
        }))}
      />
    </Panel>
  );
}
