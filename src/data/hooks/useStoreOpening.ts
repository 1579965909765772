import {useEffect, useState} from 'react';

import {openStore, type AppStore} from 'data/redux/store';
import {NewerFormatError} from 'data/storage/rows';
import {useServices} from 'services';

export type StoreOpening =
  | {status: 'opening'}
  | {status: 'open'; store: AppStore}
  | {status: 'unreadable'; isNewerFormat: boolean};

export function useStoreOpening(): [StoreOpening, reopen: () => void] {
  const {database, crashReporter} = useServices();
  const [opening, setOpening] = useState<StoreOpening>({status: 'opening'});
  const isOpening = opening.status === 'opening';

  useEffect(() => {
    if (isOpening) {
      openStore({database, crashReporter}).then(
        store => setOpening({status: 'open', store}),
        (error: unknown) => {
          crashReporter.report('storage-read', error);
          const isNewerFormat = error instanceof NewerFormatError;
          setOpening({status: 'unreadable', isNewerFormat});
        },
      );
    }
  }, [crashReporter, database, isOpening]);

  return [opening, () => setOpening({status: 'opening'})];
}
