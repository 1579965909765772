import type {ReactNode} from 'react';

import {Chip} from 'components/Chip';
import {Row} from 'components/Layout';
import {t} from 'i18n';
import {tagInWords} from 'i18n/rallies';
import type {Tag} from 'volleyball/match/tags';
import type {Roster} from 'volleyball/team';

interface TagChipsProps {
  tags: readonly Tag[];
  roster: Roster;
  onRemove(index: number): void;
}

export function TagChips({tags, roster, onRemove}: TagChipsProps): ReactNode {
  return (
    <Row wrap>
      {tags.map((tag, index) => (
        <Chip
          key={index}
          label={tagInWords(tag, roster)}
          aria-label={t('live.tag.remove', {tag: tagInWords(tag, roster)})}
          trailingIcon="x"
          onPress={() => onRemove(index)}
        />
      ))}
    </Row>
  );
}
