import {t} from 'i18n';
import {formatPercent} from 'i18n/figures';
import {groupNames} from 'i18n/tactics';
import type {Rate} from 'volleyball/stats/rate';
import type {Cause} from 'volleyball/tactics/causes';
import type {Finding} from 'volleyball/tactics/findings';
import type {Grouping} from 'volleyball/tactics/groups';

interface FindingInWords {
  claim: string;
  counts: string;
  cause: string | null;
  certainty: string;
}

function figuresOf({
  here,
  elsewhere,
}: Cause | Finding): Rate & {percent: string; elsewhere: string} {
  return {
    ...here,
    percent: formatPercent(here),
    elsewhere: formatPercent(elsewhere),
  };
}

function causeInWords(cause: Cause): string {
  const {kind} = cause;
  return kind === 'poorPass' || kind === 'goodPass'
    ? t(`tactics.findings.cause.${kind}`, figuresOf(cause))
    : t('tactics.findings.cause.ending', {
        ...figuresOf(cause),
        ending: t(`tactics.ending.${kind}`).toLowerCase(),
      });
}

export function findingInWords(
  finding: Finding,
  grouping: Grouping,
): FindingInWords {
  const {index, phase, isWeak, isClear, cause} = finding;
  const certainty = isClear ? 'clear' : 'early';
  return {
    claim: t(`tactics.findings.${certainty}.${isWeak ? 'weak' : 'strong'}`, {
      phase: t(`tactics.phase.${phase}`),
      where: groupNames(grouping)[index].where,
    }),
    counts: t('tactics.findings.counts', {
      ...figuresOf(finding),
      serve: t(`tactics.phaseHint.${phase}`),
    }),
    cause: cause && causeInWords(cause),
    certainty: t(`tactics.findings.${certainty}.certainty`),
  };
}
