import type { PayslipExplanation } from '../../domain/payslip/explainPayslipDifference';
import type { Localization } from '../../i18n/createLocalization';
import { describeCause, type CauseLink } from './describeCause';

export interface Finding {
  title: string;
  details: string[];
  links: CauseLink[];
}

const NO_CAUSE_KEYS = {
  match: 'payslip.noCause.match',
  linesDiffer: 'payslip.noCause.linesDiffer',
  lower: 'payslip.noCause.unexplained',
  higher: 'payslip.noCause.unexplained',
} as const;

/** One finding for each group of causes, or a single one that says why there is none. */
export function describeFindings(
  { outcome, causeGroups }: PayslipExplanation,
  localization: Localization,
): Finding[] {
  const { t } = localization;
  if (causeGroups.length === 0) {
    const key = NO_CAUSE_KEYS[outcome];
    return [{ title: t(`${key}.title`), details: [t(`${key}.detail`)], links: [] }];
  }

  return causeGroups.flatMap((causes) => {
    const descriptions = causes.map((cause) => describeCause(cause, localization));
    const details = [...new Set(descriptions.map(({ detail }) => detail))];
    const links = [...new Set(descriptions.flatMap(({ link }) => link ?? []))];
    const [simplest] = descriptions;
    return simplest ? { title: simplest.title, details, links } : [];
  });
}
