import type {PastTeam} from 'volleyball/history';

import {t} from './index';

export function teamOption({id, name, isDeleted}: PastTeam): {
  value: string;
  label: string;
} {
  return {
    value: id,
    label: isDeleted ? t('history.deletedTeam', {name}) : name,
  };
}
