import type {Billing} from 'features/extras/billing';

export function chosenBilling(): Billing | null {
  return null;
}
