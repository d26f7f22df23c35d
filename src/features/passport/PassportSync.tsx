import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  removeMemberCredential,
  useMemberCredential,
} from '../../api/memberCredential';
import {passportKeys, passportQueryOptions} from '../../api/passport';
import {venueKeys} from '../../api/venues';
import {useSocketMessage} from '../../services/useSocket';
import {useIsMember} from '../../store/sessionSlice';

/** Keeps the code's secret and the cards on the phone, so the passport opens with no signal. */
export function PassportSync() {
  const queryClient = useQueryClient();
  const isMember = useIsMember();
  useMemberCredential();
  useQuery({...passportQueryOptions, enabled: isMember});

  const refetchPassport = () =>
    queryClient.invalidateQueries({queryKey: passportKeys.all});
  useSocketMessage('passport_changed', () => {
    refetchPassport();
    // A venue's page shows the member's progress on its cards.
    queryClient.invalidateQueries({queryKey: venueKeys.details});
  });
  useSocketMessage('ready', refetchPassport);

  useEffect(() => {
    if (!isMember) {
      removeMemberCredential().catch(error =>
        console.warn('Failed to erase the member credential.', error),
      );
    }
  }, [isMember]);

  return null;
}
