import {Fragment, type ReactElement} from 'react';

import {useAppSelector} from '../store/hooks';

/** Remounts a screen, without its input, when another account or a guest follows an expired session. */
export function SessionBoundary({children}: {children: ReactElement}) {
  const abandonedSessionCount = useAppSelector(
    state => state.session.abandonedSessionCount,
  );
  return <Fragment key={abandonedSessionCount}>{children}</Fragment>;
}
