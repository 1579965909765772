import {useState, type ReactNode} from 'react';

import {useAppDispatch} from 'data/hooks/redux';
import {changeMatch} from 'data/redux/matches';
import {
  hasSideEffects,
  previewEdit,
  type Edit,
  type EditPreview,
} from 'volleyball/match/edits';
import type {MatchRecord} from 'volleyball/match/record';

import {ReviewSheet} from './ReviewSheet';

interface Correction {
  /** The sheet that explains a proposed edit, while there is one. */
  review: ReactNode;
  /** Applies a harmless edit at once. Any other, or one with a `warning`, is explained first. */
  propose(edit: Edit, warning?: string): void;
}

export function useCorrection(
  record: MatchRecord,
  onApplied: (edit: Edit) => void,
): Correction {
  const dispatch = useAppDispatch();
  const [proposed, setProposed] = useState<{
    edit: Edit;
    preview: EditPreview;
    warning?: string;
  } | null>(null);

  function apply(edit: Edit, edited: MatchRecord): void {
    // A second tap finds the match already changed, and does nothing.
    dispatch(
      changeMatch(record.id, current =>
        current === record ? edited : current,
      ),
    );
    setProposed(null);
    onApplied(edit);
  }

  return {
    propose(edit, warning) {
      const preview = previewEdit(record, edit);
      if (warning || hasSideEffects(preview)) {
        setProposed({edit, preview, warning});
      } else {
        apply(edit, preview.edited);
      }
    },
    review: proposed && (
      <ReviewSheet
        record={record}
        preview={proposed.preview}
        warning={proposed.warning}
        onApply={edited => apply(proposed.edit, edited)}
        onCancel={() => setProposed(null)}
      />
    ),
  };
}
