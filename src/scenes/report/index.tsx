import type {ReactNode} from 'react';

export function ReportScene(): ReactNode {
  return null;
}
