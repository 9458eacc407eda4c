import { useState, type ReactElement } from 'react';
import { t } from '../../../services/i18n';
import { monthOf, type Month } from '../../../services/payroll/dates';
import type { Profile } from '../../../services/persistence/records';
import { selectPay } from '../../../services/store/results';
import { selectActiveProfile, selectToday } from '../../../services/store/selectors';
import { TabScreen } from '../../navigation/frames';
import { useAppSelector } from '../../store';
import { Band } from '../../ui/Band';
import { Chips } from '../../ui/Chips';
import { EmptyState } from '../../ui/EmptyState';
import { Hero } from '../../ui/Hero';
import { MonthPicker } from '../../ui/MonthPicker';
import { NoticeChip } from '../../ui/NoticeChip';
import { Section } from '../../ui/Section';
import { JobPicker } from '../shared/JobPicker';
import { Notices } from '../shared/Notices';
import { GrossBar } from './GrossBar';
import { Payslip } from './Payslip';
import { Welcome } from './Welcome';

function NoDays({ profile: { startDate: start, endDate: end } }: { profile: Profile }): ReactElement {
  const body = end ? t('pay.noDaysBetween', { start, end }) : t('pay.noDaysSince', { start });
  return <EmptyState icon="calendar" title={t('pay.noDays')} body={body} />;
}

function MonthPay({ profile }: { profile: Profile }): ReactElement {
  const today = useAppSelector(selectToday);
  const [chosenMonth, setMonth] = useState<Month | null>(null);
  const [fullMonth, setFullMonth] = useState<Month | null>(null);
  const month = chosenMonth ?? monthOf(today);
  const pay = useAppSelector((state) => selectPay(state, profile, month, fullMonth === month));
  const views = [
    { value: false, label: t('pay.daysWorked') },
    { value: true, label: t('pay.fullMonth') },
  ];
  return (
    <TabScreen title={<JobPicker profile={profile} />}>
      <Band>
        <MonthPicker month={month} onChange={setMonth} />
        {pay && <Hero line={pay.lines.net} />}
        {pay && <GrossBar lines={pay.lines} />}
      </Band>
      {pay ? (
        <>
          <Notices notices={pay.notices} />
          {pay.primaIsApart && <NoticeChip text={t('pay.primaApart')} calm />}
          {pay.daysWorked !== null && (
            <Section title={t('pay.partMonth', { days: pay.daysWorked })} padded>
              <Chips
                label={t('pay.daysWorked')}
                options={views}
                value={fullMonth === month}
                onChange={(isFull) => setFullMonth(isFull ? month : null)}
                columns={2}
              />
            </Section>
          )}
          <Payslip pay={pay} withholdingPct={profile.withholdingPct} />
        </>
      ) : (
        <NoDays profile={profile} />
      )}
    </TabScreen>
  );
}

export function PayScreen(): ReactElement {
  const profile = useAppSelector(selectActiveProfile);
  return profile ? <MonthPay profile={profile} /> : <Welcome />;
}
