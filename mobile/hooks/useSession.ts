import type { Session } from '@csf/contract/auth/schemas';
import type { User } from '@csf/contract/members/schemas';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signOutExplained, type SignOutReason } from '@/store/session';
import { readDeviceToken, signOut, startSession } from '@/store/session-thunks';

interface SessionControls {
  user: User | null;
  /** Enters the app with the reply of any sign-in route. */
  start: (session: Session) => Promise<void>;
  /** What the last session here left, for a sign-in to show that this device is known. */
  deviceToken: () => Promise<string | undefined>;
  /** Wipes this device at once, online or not, and tells the server as soon as it can. */
  signOut: () => Promise<void>;
  /** The same, and Welcome says why. */
  signOutBecause: (reason: SignOutReason) => Promise<void>;
}

export function useSession(): SessionControls {
  const dispatch = useAppDispatch();
  return {
    user: useAppSelector((state) => state.session.user),
    start: (session) => dispatch(startSession(session)),
    deviceToken: () => dispatch(readDeviceToken()),
    signOut: () => dispatch(signOut()),
    signOutBecause(reason) {
      dispatch(signOutExplained({ reason }));
      return dispatch(signOut());
    },
  };
}
