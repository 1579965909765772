import {useState, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {SmallCourt} from 'components/Court/SmallCourt';
import {Labelled} from 'components/Labelled';
import {Row} from 'components/Layout';
import {Sheet} from 'components/Sheet';
import {SideChoice} from 'components/SideChoice';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {makeStyles} from 'theme';
import {courtInRotation, type CourtState} from 'volleyball/match/court';
import type {CorrectionEvent} from 'volleyball/match/record';
import type {Roster} from 'volleyball/team';
import {ROTATIONS} from 'volleyball/zones';

const useStyles = makeStyles(({colors, radius, space}) => ({
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  chosen: {borderColor: colors.text, backgroundColor: colors.us},
}));

interface RotationSheetProps {
  court: CourtState;
  roster: Roster;
  onCorrect(event: CorrectionEvent): void;
  onClose(): void;
}

/** Sets the rotation and the serving side by hand. */
export function RotationSheet({
  court,
  roster,
  onCorrect,
  onClose,
}: RotationSheetProps): ReactNode {
  const styles = useStyles();
  const [rotation, setRotation] = useState(court.rotation);
  const [serving, setServing] = useState(court.serving);
  const isChanged = rotation !== court.rotation || serving !== court.serving;
  return (
    <Sheet
      title={t('live.correction.title')}
      onClose={onClose}
      footer={
        <Button
          kind="main"
          label={t('common.save')}
          onPress={() =>
            isChanged
              ? onCorrect({type: 'correction', rotation, serving})
              : onClose()
          }
        />
      }>
      <Text tone="muted">{t('live.correction.hint')}</Text>
      <SideChoice
        ofServe
        label={t('live.correction.serving')}
        value={serving}
        onChange={setServing}
      />
      <Labelled label={t('live.correction.rotation')}>
        <Row wrap role="radiogroup" aria-label={t('live.correction.rotation')}>
          {ROTATIONS.map(number => (
            <Touchable
              key={number}
              role="radio"
              aria-checked={number === rotation}
              style={[styles.option, number === rotation && styles.chosen]}
              onPress={() => setRotation(number)}>
              <Text variant="captionBold" align="center">
                {t('common.rotation', {number})}
              </Text>
              <SmallCourt
                zones={courtInRotation(court, number, serving, roster).zones}
                roster={roster}
                width={88}
              />
            </Touchable>
          ))}
        </Row>
      </Labelled>
    </Sheet>
  );
}
