import type { ReactElement } from 'react';
import { useAppSelector } from '../../store';
import { AdBanner } from '../../ui/AdBanner';

/** The ad at the foot of a list, if consent allows one. */
export function ListBanner(): ReactElement | null {
  const unitId = useAppSelector((state) => state.session.ads?.unitId);
  return unitId ? <AdBanner unitId={unitId} /> : null;
}
