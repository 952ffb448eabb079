import type { Icon } from 'iconsax-react-nativejs';
import Bank from 'iconsax-react-nativejs/dist/esm/Bank';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import Health from 'iconsax-react-nativejs/dist/esm/Health';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import TrendUp from 'iconsax-react-nativejs/dist/esm/TrendUp';
import Wallet2 from 'iconsax-react-nativejs/dist/esm/Wallet2';
import { scaleAmount } from '../../domain/money/scaleAmount';
import type { SalaryEstimate } from '../../domain/salary/summarizePayMonth';
import type { Localization } from '../../i18n/createLocalization';
import type { Tone } from '../../theme/palettes';

interface RuleDescription {
  icon: Icon;
  tone: Tone;
  title: string;
  /** False stands for a sentence that does not apply. */
  sentences: (string | false)[];
}

/** Returns null for a rule that is not in force. */
type RuleDescriber = (
  estimate: SalaryEstimate,
  localization: Localization,
) => RuleDescription | null;

const SHORT_FORMAT = { decimals: 'auto' } as const;

const describeBasic: RuleDescriber = ({ input, breakdown }, { t, formatMoney }) => {
  const { mode, dayRateBasis, basicMonthly, dailyRate } = input.profile;
  const { divisor } = breakdown.paidFraction;
  const dayRate = mode === 'daily' ? dailyRate : scaleAmount(basicMonthly, 1, divisor);
  const sentence = t(`estimateGuide.basic.${mode === 'monthly' ? dayRateBasis : mode}`, {
    basic: formatMoney(basicMonthly, SHORT_FORMAT),
    dayRate: formatMoney(dayRate, SHORT_FORMAT),
    divisor,
  });
  return {
    icon: Wallet2,
    tone: 'accent',
    title: t('estimateGuide.basic.title'),
    sentences: [sentence],
  };
};

const describePayableDays: RuleDescriber = ({ input, breakdown }, { t, formatDate }) => {
  const { mode, paidLeave, joinDate } = input.profile;
  if (mode === 'fixed') return null;
  const sentences = [
    t('estimateGuide.days.values'),
    t(paidLeave ? 'estimateGuide.days.leavePaid' : 'estimateGuide.days.leaveUnpaid'),
    joinDate !== null &&
      joinDate > breakdown.periodStart &&
      t('estimateGuide.days.joinDate', { date: formatDate(joinDate, 'dayMonthYear') }),
  ];
  return { icon: CalendarTick, tone: 'success', title: t('pay.payableDays'), sentences };
};

const describeOffDays: RuleDescriber = ({ input: { profile }, breakdown }, { t }) => {
  if (profile.mode === 'fixed' || breakdown.offDayCount === 0) return null;
  const sentences = [
    t('estimateGuide.offDays.count', { count: breakdown.offDayCount }),
    t(`estimateGuide.offDays.${profile.offDayWorkPolicy}`),
  ];
  return {
    icon: CalendarRemove,
    tone: 'neutral',
    title: t('estimateGuide.offDays.title'),
    sentences,
  };
};

const describeOvertime: RuleDescriber = ({ input }, { t, formatMoney }) => {
  const { otRatePerHour: rate, offDayOtRatePerHour: offDayRate } = input.profile;
  const sentences = [
    rate > 0
      ? t('estimateGuide.overtime.rate', { rate: formatMoney(rate, SHORT_FORMAT) })
      : t('estimateGuide.overtime.noRate'),
    offDayRate !== null &&
      t('estimateGuide.overtime.offDayRate', { rate: formatMoney(offDayRate, SHORT_FORMAT) }),
  ];
  return { icon: Timer1, tone: 'accent', title: t('pay.overtime'), sentences };
};

const describePf: RuleDescriber = ({ input: { profile, components } }, { t, formatMoney }) => {
  if (!profile.pfEnabled) return null;
  const { pfPercent: percent, pfWageCeiling: ceiling } = profile;
  const hasAllowances = components.some(
    ({ kind, active, includedInPfWage }) => kind === 'allowance' && active && includedInPfWage,
  );
  const sentences = [
    t(`estimateGuide.pf.${hasAllowances ? 'basicAndAllowances' : 'basic'}`, { percent }),
    ceiling !== null &&
      t('estimateGuide.pf.ceiling', { amount: formatMoney(ceiling, SHORT_FORMAT) }),
    profile.contributionRoundingEnabled && t('estimateGuide.pf.rounded'),
  ];
  return { icon: Bank, tone: 'info', title: t('pay.pf'), sentences };
};

const describeEsic: RuleDescriber = ({ input: { profile } }, { t, formatMoney }) => {
  if (!profile.esicEnabled) return null;
  const { esicGrossLimit: limit, esicEligibilityBasis: basis } = profile;
  const sentences = [
    t('estimateGuide.esic.percent', { percent: profile.esicPercent }),
    limit !== null &&
      t(`estimateGuide.esic.${basis}`, { amount: formatMoney(limit, SHORT_FORMAT) }),
    profile.contributionRoundingEnabled && t('estimateGuide.esic.rounded'),
  ];
  return { icon: Health, tone: 'info', title: t('pay.esic'), sentences };
};

const describeProjection: RuleDescriber = ({ projection }, { t, formatMoney, formatDate }) => {
  if (!projection) return null;
  const title = t('estimateGuide.projection.title');
  const sentence = t('estimateGuide.projection.description', {
    amount: formatMoney(projection.net, SHORT_FORMAT),
    date: formatDate(projection.periodEnd, 'dayMonth'),
  });
  return { icon: TrendUp, tone: 'accent', title, sentences: [sentence] };
};

const RULE_DESCRIBERS = [
  describeBasic,
  describePayableDays,
  describeOffDays,
  describeOvertime,
  describePf,
  describeEsic,
  describeProjection,
];

/** The rules that produced `estimate`, worded with its own figures. */
export function describeRules(estimate: SalaryEstimate, localization: Localization) {
  return RULE_DESCRIBERS.flatMap((describeRule) => describeRule(estimate, localization) ?? []);
}
