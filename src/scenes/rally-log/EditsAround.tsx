import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Labelled} from 'components/Labelled';
import {Row, Stack} from 'components/Layout';
import {t} from 'i18n';
import {SIDES, type Side} from 'volleyball/scoring';

interface EditsAroundProps {
  canChangeScore: boolean;
  onInsertPoint(winner: Side): void;
  onInsertSubstitution(): void;
  onInsertRotation(): void;
  onDelete(): void;
}

/** What can be inserted before a rally, and its deletion. */
export function EditsAround({
  canChangeScore,
  onInsertPoint,
  onInsertSubstitution,
  onInsertRotation,
  onDelete,
}: EditsAroundProps): ReactNode {
  return (
    <>
      <Labelled label={t('log.rally.before')}>
        <Stack>
          {canChangeScore && (
            <Row>
              {SIDES.map(side => (
                <Button
                  key={side}
                  label={t(`log.rally.insertPoint.${side}`)}
                  onPress={() => onInsertPoint(side)}
                  fill
                />
              ))}
            </Row>
          )}
          <Row>
            <Button
              label={t('log.rally.insertSubstitution')}
              onPress={onInsertSubstitution}
              fill
            />
            <Button
              label={t('live.correction.title')}
              onPress={onInsertRotation}
              fill
            />
          </Row>
        </Stack>
      </Labelled>
      {canChangeScore && (
        <Button
          kind="danger"
          icon="trash-2"
          label={t('log.rally.delete')}
          onPress={onDelete}
        />
      )}
    </>
  );
}
