import type {ReactNode} from 'react';
import {Provider} from 'react-redux';

import {Loading} from 'components/Progress';
import {useStoreOpening} from 'data/hooks/useStoreOpening';
import {ExtrasProvider} from 'features/extras/ExtrasProvider';
import {Scenes} from 'scenes';
import {Recovery} from 'scenes/recovery';

export function Launch(): ReactNode {
  const [opening, reopen] = useStoreOpening();
  switch (opening.status) {
    case 'opening':
      return <Loading />;
    case 'unreadable':
      return (
        <Recovery isNewerFormat={opening.isNewerFormat} onReopen={reopen} />
      );
    case 'open':
      return (
        <Provider store={opening.store}>
          <ExtrasProvider>
            <Scenes />
          </ExtrasProvider>
        </Provider>
      );
  }
}
