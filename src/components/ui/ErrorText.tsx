import type { ReactElement } from 'react';
import { Text } from './Text';

export function ErrorText({
  children,
}: {
  children: string | null | undefined | false;
}): ReactElement | null {
  return children ? (
    <Text variant="small" tone="error" role="alert">
      {children}
    </Text>
  ) : null;
}
