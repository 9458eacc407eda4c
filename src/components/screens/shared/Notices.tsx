import type { ReactElement } from 'react';
import { t } from '../../../services/i18n';
import type { Notice } from '../../../services/payroll/notices';
import { raiseSalary } from '../../../services/store/operations';
import { selectActiveProfile } from '../../../services/store/selectors';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useAttempt } from '../../store';
import { NoticeChip } from '../../ui/NoticeChip';
import { useToast } from '../../ui/Toast';

type Props = {
  notices: readonly Notice[];
  /** For a saved result, which no action can change. */
  readOnly?: boolean;
};

/** A result's notices, each leading to what resolves it. */
export function Notices({ notices, readOnly }: Props): ReactElement {
  const navigation = useAppNavigation();
  const profile = useAppSelector(selectActiveProfile);
  const attempt = useAttempt();
  const toast = useToast();

  async function resolve(notice: Notice): Promise<void> {
    switch (notice.id) {
      case 'missingYear':
      case 'typedYear':
        return navigation.navigate('Settings', { year: notice.year });
      case 'chosenYear':
        return navigation.navigate('Settings');
      case 'stalePercentage':
        return navigation.navigate('Withholding');
      case 'belowIntegralFloor':
        return navigation.navigate('Profile', profile && { id: profile.id });
      case 'belowMinimum':
        if (profile && (await attempt(raiseSalary(profile, notice.from, notice.minWage))))
          toast(t('job.raised'));
    }
  }

  return (
    <>
      {notices.map((notice, index) => {
        const action = { label: t(`noticeActions.${notice.id}`, notice), onPress: () => resolve(notice) };
        const offered = notice.id === 'belowMinimum' ? { button: action } : { link: action };
        return (
          <NoticeChip
            key={index}
            text={t(`notices.${notice.id}`, notice)}
            calm={notice.id === 'typedYear'}
            {...(!readOnly && offered)}
          />
        );
      })}
    </>
  );
}
