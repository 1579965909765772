import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {t} from 'i18n';

interface UnsavedSheetProps {
  onStay(): void;
  onLeave(): void;
}

export function UnsavedSheet({onStay, onLeave}: UnsavedSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.leave')}
      cancelLabel={t('common.unsaved.stay')}
      onCancel={onStay}
      onConfirm={onLeave}
    />
  );
}

export interface LeaveGuard {
  /** Render this in the screen: it is the question, when there is one. */
  question: ReactNode;
  /** Call after saving, just before navigating away. */
  release(): void;
}

/** Asks before a screen with unsaved changes is left, by any way out. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({data}) => {
    if (isReleased.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setHeldAction(data.action);
    }
  });

  return {
    release() {
      isReleased.current = true;
    },
    question: heldAction && (
      <UnsavedSheet
        onStay={() => setHeldAction(null)}
        onLeave={() => {
          setHeldAction(null);
          navigation.dispatch(heldAction);
        }}
      />
    ),
  };
}
