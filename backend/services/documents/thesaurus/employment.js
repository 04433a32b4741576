/** Employment and consulting agreements. */
export const employment = [
  {
    names: 'salary, wages, base pay, remuneration, earn, paid',
    wording: [
      'salary, wage, remuneration, base compensation',
      'annual, per year, per annum, per hour, payroll, rate',
    ],
  },
  {
    names: 'bonus, incentive pay, variable pay',
    wording: ['bonus, incentive', 'target, eligible, performance, discretion'],
  },
  {
    names: 'equity, stock options, vesting, rsu, share options, acceleration',
    wording: [
      'stock option, restricted stock, vest, equity award',
      'shares, cliff, accelerate, exercise, grant',
    ],
  },
  {
    names: 'benefits, health insurance, pension, retirement, perks',
    wording: [
      'benefit plans, medical, health, pension, retirement, 401',
      'participate, eligible, entitled, contribute',
    ],
  },
  {
    names: 'vacation, holiday, paid time off, pto, leave, time off, sick pay, days off',
    wording: [
      'vacation, holiday, paid time off, annual leave, sick, parental leave, maternity',
      'days, weeks, accrue, entitled',
    ],
  },
  {
    names: 'severance, redundancy, garden leave, golden parachute, laid off, fired, dismissal',
    wording: [
      `severance, redundancy, garden leave, in lieu of notice, salary continuation, without cause,
        dismiss`,
      'months, weeks, salary, release, employment',
    ],
  },
  {
    names: 'resignation, resign, quit, good reason, notice period',
    wording: [
      'resign, resignation, good reason, terminate employment, terminate',
      'notice, days, weeks, diminution',
    ],
  },
  {
    names: 'probation, probationary period, trial period',
    wording: ['probation, probationary, trial period'],
  },
  {
    names: 'duties, position, job title, role, responsibilities, scope of work',
    wording: [
      'duties, position, serve as, responsibilities, statement of work',
      'report, perform, devote, employed',
    ],
  },
  {
    names: `working hours, hours of work, overtime, remote work, place of work, relocation,
      work from home`,
    wording: [
      `hours per week, overtime, working hours, remotely, place of work, relocate,
        place of employment`,
    ],
  },
  {
    names: 'outside activities, moonlighting, second job, conflict of interest',
    wording: [
      'conflict of interest, other employment, other business, outside activities, full time',
      'not, consent, devote',
    ],
  },
  {
    names: 'release of claims, general release, waiver of claims',
    wording: ['release, discharge', 'claims, causes of action, known or unknown, forever'],
  },
  {
    names: 'clawback, recoupment, repay',
    wording: ['clawback, recoup, repay, forfeit', 'bonus, compensation, award'],
  },
];
