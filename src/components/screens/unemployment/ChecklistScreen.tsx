import { useState, type ReactElement } from 'react';
import { t } from '../../../services/i18n';
import { CONDITIONS, type Checklist } from '../../../services/payroll/unemployment';
import { selectUnemployment } from '../../../services/store/results';
import { StackScreen } from '../../navigation/frames';
import { useAppSelector } from '../../store';
import { CheckRow, type CheckProps } from '../../ui/CheckRow';
import { Row } from '../../ui/Row';
import { Footnote, Section } from '../../ui/Section';
import { VerdictView } from './VerdictView';

export function ChecklistScreen(): ReactElement {
  const [checklist, setChecklist] = useState<Checklist>({});
  const { verdict, salaryLimit, notices } = useAppSelector((state) => selectUnemployment(state, checklist));
  const bind = (item: keyof Checklist): Pick<CheckProps, 'value' | 'onChange'> => ({
    value: checklist[item] ?? false,
    onChange: (isTicked) => setChecklist({ ...checklist, [item]: isTicked }),
  });
  return (
    <StackScreen title={t('unemployment.checklistTitle')}>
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
      {verdict ? (
        <>
          <Section>
            <Row
              testID="verdict"
              icon={verdict.eligible ? 'check-circle' : 'x-circle'}
              tone={verdict.eligible ? 'success' : 'error'}
              label={t(verdict.eligible ? 'unemployment.eligible' : 'unemployment.notEligible')}
              strong
            />
          </Section>
          <VerdictView verdict={verdict} salaryLimit={salaryLimit} notices={notices} />
        </>
      ) : (
        <Footnote>{t('unemployment.untouched')}</Footnote>
      )}
    </StackScreen>
  );
}
