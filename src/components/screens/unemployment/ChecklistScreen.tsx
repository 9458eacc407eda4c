import { useState, type ReactElement } from 'react';
import { t } from '../../../services/i18n';
import { CONDITIONS, type Checklist } from '../../../services/payroll/unemployment';
import { selectUnemployment } from '../../../services/store/results';
import { StackScreen } from '../../navigation/frames';
import { useAppSelector } from '../../store';
import { CheckRow, type CheckProps } from '../../ui/CheckRow';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { VerdictView } from './VerdictView';

export function ChecklistScreen(): ReactElement {
  const [checklist, setChecklist] = useState<Checklist>({});
  const { verdict, salaryLimit, notices } = useAppSelector((state) => selectUnemployment(state, checklist));
  const bind = (item: keyof Checklist): Pick<CheckProps, 'value' | 'onChange'> => ({
    value: checklist[item] ?? false,
    onChange: (isTicked) => setChecklist({ ...checklist, [item]: isTicked }),
  });
  const outcome = verdict ? (
    <Row
      testID="verdict"
      icon={verdict.eligible ? 'check-circle' : 'x-circle'}
      tone={verdict.eligible ? 'success' : 'error'}
      label={t(verdict.eligible ? 'unemployment.eligible' : 'unemployment.notEligible')}
      hint={t('unemployment.seeBelow')}
      strong
    />
  ) : (
    <Row icon="help-circle" tone="muted" label={t('unemployment.untouched')} />
  );
  return (
    <StackScreen title={t('unemployment.checklistTitle')} summary={outcome}>
      <Section title={t('unemployment.instructions')}>
        {CONDITIONS.map((condition) => (
          <CheckRow key={condition} label={t(`conditions.${condition}`)} {...bind(condition)} />
        ))}
        <CheckRow
          label={t('unemployment.lowSalary', { limit: salaryLimit })}
          hint={t('unemployment.lowSalaryHint')}
          {...bind('lowSalary')}
        />
      </Section>
      {verdict && <VerdictView verdict={verdict} salaryLimit={salaryLimit} notices={notices} />}
    </StackScreen>
  );
}
