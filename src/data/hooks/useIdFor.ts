import {useState} from 'react';

import {newId} from 'data/ids';

/** The id that a form saves under. It is made once, so a double tap on Save makes one record. */
export function useIdFor(existingId?: string): [id: string, renew: () => void] {
  const [freshId, setFreshId] = useState(newId);
  return [existingId ?? freshId, () => setFreshId(newId())];
}
