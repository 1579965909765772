import type {Coach} from './Coach';

/** The cells of a table's row. A rate reads as its figure, then its counts: "40%4/10". */
export function rowOf({page}: Coach, table: string, name: string) {
  return page
    .getByRole('table', {name: table, exact: true})
    .getByRole('row')
    .filter({has: page.getByRole('rowheader', {name})})
    .getByRole('cell');
}
