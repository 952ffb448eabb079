import type { ComponentFlag, PayslipCause } from '../../domain/payslip/PayslipCause';
import type { Localization } from '../../i18n/createLocalization';

/** The screen or section that holds the records or the rule behind a cause. */
export type CauseLink =
  'days' | 'overtime' | 'leave' | 'contributions' | 'components' | 'employerRules';

interface CauseDescription {
  title: string;
  detail: string;
  link?: CauseLink;
}

function describeDayCount(dayCount: number, { t }: Localization): string {
  const count = Math.abs(dayCount);
  return count === 0.5 ? t('payslip.causeTitle.halfDay') : t('payslip.causeTitle.days', { count });
}

function describeItem(name: string, flag: ComponentFlag, isEnabled: boolean, { t }: Localization) {
  return {
    title: t(`payslip.causeTitle.${flag === 'active' ? 'item' : 'rule'}`, { name }),
    detail: t(`payslip.causeDetail.${flag}.${isEnabled ? 'on' : 'off'}`, { name }),
  };
}

export function describeCause(cause: PayslipCause, localization: Localization): CauseDescription {
  const { t, formatMoney } = localization;
  switch (cause.type) {
    case 'rounding':
    case 'projection':
      return {
        title: t(`payslip.causeTitle.${cause.type}`),
        detail: t(`payslip.causeDetail.${cause.type}`),
      };
    case 'contributionRounding':
      return {
        title: t('payslip.causeTitle.rounding'),
        detail: t(
          cause.isEnabled
            ? 'payslip.causeDetail.contributionsRounded'
            : 'payslip.causeDetail.contributionsExact',
        ),
        link: 'contributions',
      };
    case 'days':
      return {
        title: describeDayCount(cause.dayCount, localization),
        detail: t('payslip.causeDetail.days', {
          count: cause.recordedDayCount,
          matching: cause.recordedDayCount + cause.dayCount,
        }),
        link: 'days',
      };
    case 'unmarkedDays':
      return {
        title: describeDayCount(cause.dayCount, localization),
        detail: t('payslip.causeDetail.unmarkedDays', { count: cause.dayCount }),
        link: 'days',
      };
    case 'paidLeaveRule':
    case 'unpaidLeave':
      return {
        title: describeDayCount(cause.dayCount, localization),
        detail: t(`payslip.causeDetail.${cause.dayCount > 0 ? 'leavePaid' : 'leaveUnpaid'}`, {
          count: Math.abs(cause.dayCount),
        }),
        link: cause.type === 'paidLeaveRule' ? 'leave' : 'days',
      };
    case 'overtime':
    case 'offDayOvertime':
      return {
        title: t('payslip.causeTitle.overtime', { count: Math.abs(cause.hours) }),
        detail: t(`payslip.causeDetail.${cause.type}`, {
          recorded: cause.recordedHours,
          matching: cause.recordedHours + cause.hours,
          rate: formatMoney(cause.ratePerHour, { decimals: 'auto' }),
        }),
        link: 'overtime',
      };
    case 'adjustment':
      return describeItem(cause.name, 'active', false, localization);
    case 'component':
      return {
        ...describeItem(cause.name, cause.flag, cause.isEnabled, localization),
        link: 'components',
      };
    case 'pf':
    case 'esic':
      return {
        ...describeItem(t(`pay.${cause.type}`), 'active', cause.isEnabled, localization),
        link: 'contributions',
      };
    case 'dayRateBasis':
      return {
        title: t('payslip.causeTitle.dayRateBasis'),
        detail: t(`payslip.causeDetail.dayRateBasis.${cause.basis}`),
        link: 'employerRules',
      };
    case 'esicBasis':
      return {
        title: t('payslip.causeTitle.rule', { name: t('pay.esic') }),
        detail: t(`payslip.causeDetail.esicBasis.${cause.basis}`),
        link: 'contributions',
      };
  }
}
