import type {ReactNode} from 'react';
import {Provider} from 'react-redux';

import {Button} from 'components/Button';
import {Loading} from 'components/Progress';
import {useStoreOpening} from 'data/hooks/useStoreOpening';
import {t} from 'i18n';
import {Scenes} from 'scenes';

export function Launch(): ReactNode {
  const [opening, reopen] = useStoreOpening();
  switch (opening.status) {
    case 'opening':
      return <Loading />;
    case 'unreadable':
      return <Button label={t('common.retry')} onPress={reopen} />;
    case 'open':
      return (
        <Provider store={opening.store}>
          <Scenes />
        </Provider>
      );
  }
}
