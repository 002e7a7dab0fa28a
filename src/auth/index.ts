export { SessionProvider, useSession } from './SessionProvider';
export { SwitchAccountButton } from './SwitchAccountButton';
export { isOnboarded, useCurrentUser } from './useCurrentUser';
export { UserLoader } from './UserLoader';
export { useSignIn } from './useSignIn';
